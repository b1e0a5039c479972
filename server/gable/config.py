"""Settings, read from environment variables and from `.env` in the working directory."""

import secrets
from pathlib import Path
from typing import Annotated, Literal, Self

from pydantic import (
    AnyUrl,
    BeforeValidator,
    Field,
    SecretStr,
    UrlConstraints,
    field_validator,
    model_validator,
)
from pydantic_settings import BaseSettings, SettingsConfigDict

from gable.social.settings import SocialSettings

LogLevel = Literal["info", "warning", "error"]

MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTER_COUNT = 10


class Settings(BaseSettings):
    """Every setting has a default, so that CLI commands need only `DATABASE_URL`."""

    model_config = SettingsConfigDict(
        env_file=".env",
        env_ignore_empty=True,
        env_nested_delimiter="__",
        extra="ignore",
        hide_input_in_errors=True,
    )

    database_url: str = Field("mysql://root@127.0.0.1:3306/gable", repr=False)
    redis_url: str | None = Field(None, repr=False)
    storage_directory: Path = Path("storage")
    jwt_secret: SecretStr = Field(default_factory=lambda: SecretStr(secrets.token_urlsafe()))

    host: str = "127.0.0.1"
    port: int = 8000
    log_level: Annotated[LogLevel, BeforeValidator(str.lower)] = "info"
    web_concurrency: int = Field(1, ge=1)
    forwarded_allow_ips: str = "127.0.0.1"
    hourly_requests_per_address: int = Field(200, ge=1)

    smtp_host: str = "localhost"
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_sender: str = "Gable <gable@localhost>"

    social: SocialSettings = SocialSettings()


class ProductionSettings(Settings):
    """The settings of a serving process: those without a safe default are required."""

    database_url: str = Field(repr=False)
    jwt_secret: SecretStr
    public_url: Annotated[AnyUrl, UrlConstraints(allowed_schemes=["https"], host_required=True)]
    smtp_host: str
    smtp_sender: str

    @field_validator("jwt_secret")
    @classmethod
    def require_strong_secret(cls, secret: SecretStr) -> SecretStr:
        value = secret.get_secret_value()
        if len(value) < MIN_SECRET_LENGTH or len(set(value)) < MIN_SECRET_DISTINCT_CHARACTER_COUNT:
            raise ValueError(f"JWT_SECRET must be at least {MIN_SECRET_LENGTH} random characters")
        return secret

    @model_validator(mode="after")
    def require_redis_for_multiple_workers(self) -> Self:
        if self.web_concurrency > 1 and self.redis_url is None:
            raise ValueError(f"WEB_CONCURRENCY={self.web_concurrency} requires REDIS_URL")
        return self
