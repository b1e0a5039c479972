"""A buyer's private records. They are never merged, copied or sent to a partner."""

from datetime import datetime
from decimal import Decimal
from typing import Any, Literal
from uuid import UUID

from sqlalchemy import Numeric, SmallInteger, String
from sqlalchemy.orm import Mapped, mapped_column

from gable.database import Base
from gable.regions.types import Region
from gable.sync.columns import UserOwnedColumns

MoneyTool = Literal["costs", "afford", "stress"]
CurrencyFormat = Literal["symbol", "code"]

MAX_SCENARIO_NAME_LENGTH = 80
PERCENT_COLUMN_TYPE = Numeric(13, 10)


class BudgetColumns:
    price: Mapped[Decimal | None]
    deposit_pct: Mapped[Decimal | None] = mapped_column(PERCENT_COLUMN_TYPE)
    region: Mapped[Region | None] = mapped_column(String(32))
    is_first_time_buyer: Mapped[bool | None]
    is_additional_property: Mapped[bool | None]
    is_non_resident: Mapped[bool | None]
    is_new_build: Mapped[bool | None]
    legal_fee: Mapped[Decimal | None]
    survey_fee: Mapped[Decimal | None]
    moving_cost: Mapped[Decimal | None]
    other_costs: Mapped[Decimal | None]
    savings: Mapped[Decimal | None]
    income: Mapped[Decimal | None]
    partner_income: Mapped[Decimal | None]
    monthly_commitments: Mapped[Decimal | None]
    has_home_to_sell: Mapped[bool | None]
    sale_price: Mapped[Decimal | None]
    mortgage_owed: Mapped[Decimal | None]
    selling_costs: Mapped[Decimal | None]
    rate_pct: Mapped[Decimal | None] = mapped_column(PERCENT_COLUMN_TYPE)
    term_years: Mapped[int | None] = mapped_column(SmallInteger)
    monthly_limit: Mapped[Decimal | None]
    take_home_pay: Mapped[Decimal | None]
    other_spending: Mapped[Decimal | None]
    is_interest_only: Mapped[bool | None]
    expected_rent: Mapped[Decimal | None]


class Budget(UserOwnedColumns, BudgetColumns, Base):
    __tablename__ = "budgets"


class BudgetScenario(UserOwnedColumns, BudgetColumns, Base):
    __tablename__ = "budget_scenarios"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    name: Mapped[str] = mapped_column(String(MAX_SCENARIO_NAME_LENGTH))
    tool: Mapped[MoneyTool | None] = mapped_column(String(8))
    result: Mapped[dict[str, Any] | None]
    created_at: Mapped[datetime | None]
    is_deleted: Mapped[bool | None]


class Preferences(UserOwnedColumns, Base):
    __tablename__ = "preferences"

    quiz_priorities: Mapped[list[str] | None]
    scheme_answers: Mapped[dict[str, Any] | None]
    currency_format: Mapped[CurrencyFormat | None] = mapped_column(String(8))
    show_pence: Mapped[bool | None]
