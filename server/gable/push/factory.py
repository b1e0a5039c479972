from gable.push.gateway import PushGateway
from gable.push.stored_gateway import StoredPushGateway


def create_push_gateway() -> PushGateway:
    return StoredPushGateway()
