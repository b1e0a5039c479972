"""Every router of the API. A route needs a session token unless it is listed as public."""

from fastapi import APIRouter, Depends

from gable import health
from gable.account import router as account
from gable.alerts import router as alerts
from gable.ask import router as ask
from gable.auth import router as auth
from gable.auth.dependencies import get_auth_session
from gable.documents import router as documents
from gable.events import router as events
from gable.partner import router as partner
from gable.photos import router as photos
from gable.professionals import router as professionals
from gable.properties import router as properties
from gable.push import router as push
from gable.regions import router as regions
from gable.schemes import router as schemes
from gable.social import router as social
from gable.sync import router as sync
from gable.threads import router as threads
from gable.users import router as users

PUBLIC_ROUTERS = (health.router, auth.router, social.router, events.router)
AUTHENTICATED_ROUTERS = (
    users.router,
    account.router,
    regions.router,
    sync.router,
    partner.router,
    properties.router,
    photos.router,
    schemes.router,
    alerts.router,
    professionals.router,
    threads.router,
    documents.router,
    push.router,
    ask.router,
)


def create_api_router() -> APIRouter:
    api_router = APIRouter()
    for router in PUBLIC_ROUTERS:
        api_router.include_router(router)
    for router in AUTHENTICATED_ROUTERS:
        api_router.include_router(router, dependencies=[Depends(get_auth_session)])
    return api_router
