from pydantic import SecretStr

from gable.config import Settings


class DevSettings(Settings):
    # Every interface, so that a phone on the same network can connect.
    host: str = "0.0.0.0"
    # Fixed, so that sessions survive a restart.
    jwt_secret: SecretStr = SecretStr("gable-development-secret-never-for-production")
    # End-to-end tests sign every user in from one address.
    hourly_requests_per_address: int = 100_000
