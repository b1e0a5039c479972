from uuid import UUID

from fastapi import APIRouter, status

from gable.alerts import matches, service
from gable.alerts.schemas import AlertInput, AlertList, AlertMatchList, AlertOutput
from gable.auth.dependencies import CurrentBuyer
from gable.dependencies import Session

router = APIRouter(prefix="/alerts", tags=["alerts"])


@router.get("")
async def list_alerts(session: Session, user: CurrentBuyer) -> AlertList:
    alerts = await service.list_alerts(session, user=user)
    return AlertList.model_validate(
        {"items": alerts, "max_active_count": service.MAX_ACTIVE_ALERT_COUNT}
    )


@router.post("", status_code=status.HTTP_201_CREATED)
async def create_alert(session: Session, user: CurrentBuyer, body: AlertInput) -> AlertOutput:
    return AlertOutput.model_validate(await service.create_alert(session, user=user, body=body))


@router.get("/matches")
async def list_alert_matches(session: Session, user: CurrentBuyer) -> AlertMatchList:
    return await matches.list_matches(session, user=user)


@router.post("/matches/seen", status_code=status.HTTP_204_NO_CONTENT)
async def mark_alert_matches_seen(session: Session, user: CurrentBuyer) -> None:
    await matches.mark_matches_seen(session, user=user)


@router.put("/{alert_id}")
async def update_alert(
    session: Session, user: CurrentBuyer, alert_id: UUID, body: AlertInput
) -> AlertOutput:
    alert = await service.update_alert(session, user=user, alert_id=alert_id, body=body)
    return AlertOutput.model_validate(alert)


@router.delete("/{alert_id}", status_code=status.HTTP_204_NO_CONTENT)
async def delete_alert(session: Session, user: CurrentBuyer, alert_id: UUID) -> None:
    await service.delete_alert(session, user=user, alert_id=alert_id)
