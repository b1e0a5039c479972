from typing import cast

from gable.push.gateway import PushGateway


def create_push_gateway() -> PushGateway:
    return cast(PushGateway, None)
