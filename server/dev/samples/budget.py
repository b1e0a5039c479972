from datetime import timedelta
from typing import Any
from uuid import uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from dev.logins import PRIYA, get_login_user
from gable.clock import get_current_time
from gable.context import AppContext
from gable.sync.service import write_record

BUDGET_FIELDS: dict[str, Any] = {
    "price": "325000",
    "depositPct": "10",
    "region": "england",
    "isFirstTimeBuyer": True,
    "legalFee": "1500",
    "surveyFee": "600",
    "movingCost": "900",
    "savings": "40000",
    "income": "42000",
    "partnerIncome": "36000",
    "monthlyCommitments": "250",
    "ratePct": "4.5",
    "termYears": 25,
    "monthlyLimit": "2000",
}

# Name, age in days, price, and the total cash, cash balance and payment that the app computes.
SCENARIOS = [
    ("Alder Road", 0, "325000", "36750.00", "3250.00", "1625.81"),
    ("A little cheaper", 3, "310000", "34500.00", "5500.00", "1550.77"),
    ("The new build", 8, "365000", "42750.00", "-2750.00", "1825.91"),
]


async def load_samples(context: AppContext, session: AsyncSession) -> None:
    user = await get_login_user(session, PRIYA)
    await write_record(session, user=user, entity="budget", key="current", fields=BUDGET_FIELDS)
    for name, age_days, price, total_cash, cash_balance, monthly_payment in SCENARIOS:
        fields = BUDGET_FIELDS | {
            "name": name,
            "tool": "costs",
            "price": price,
            "createdAt": (get_current_time() - timedelta(days=age_days)).isoformat(),
            "result": {
                "currency": "GBP",
                "totalCash": total_cash,
                "cashBalance": cash_balance,
                "monthlyPayment": monthly_payment,
                "maxPrice": "337500",
                "priceAfterCosts": "337500",
            },
        }
        await write_record(session, user=user, entity="scenario", key=uuid4(), fields=fields)
