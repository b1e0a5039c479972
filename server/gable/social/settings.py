from pydantic import BaseModel


class SocialSettings(BaseModel):
    """A field `name` is read from the environment variable `SOCIAL__NAME`."""
