"""Lets a preview or an end-to-end test add listings and skip the wait for the next alert run."""

from datetime import timedelta

from fastapi import APIRouter, status

from gable.alerts.jobs import run_due_alerts
from gable.dependencies import Context, Session
from gable.properties.importing.encoding import encode_row
from gable.properties.importing.rows import ListingRow
from gable.properties.importing.writer import ImportSummary, import_listings

router = APIRouter()


@router.post("/listings")
async def add_listings(session: Session, rows: list[ListingRow]) -> ImportSummary:
    return await import_listings(session, map(encode_row, rows))


@router.post("/alerts/run", status_code=status.HTTP_204_NO_CONTENT)
async def run_all_alerts(context: Context) -> None:
    await run_due_alerts(context, interval=timedelta())
