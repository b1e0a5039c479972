from gable.config import Settings
from gable.social.settings import SocialSettings


def create_dev_social_settings(settings: Settings) -> SocialSettings:
    return settings.social
