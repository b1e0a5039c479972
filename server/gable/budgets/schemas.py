from typing import Annotated

from pydantic import Field, StrictBool, StringConstraints

from gable.budgets.models import MAX_SCENARIO_NAME_LENGTH, CurrencyFormat, MoneyTool
from gable.regions.types import Region
from gable.schemas import ApiSchema, Money, Percent, Price, Timestamp

ScenarioName = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_SCENARIO_NAME_LENGTH)
]
ShortText = Annotated[str, Field(max_length=64)]
SmallInt = Annotated[int, Field(strict=True, ge=-(2**31), le=2**31)]
FlatObject = Annotated[
    dict[ShortText, ShortText | StrictBool | SmallInt | None], Field(max_length=50)
]


class BudgetFields(ApiSchema):
    price: Price | None = None
    deposit_pct: Percent | None = None
    region: Region | None = None
    is_first_time_buyer: bool | None = None
    is_additional_property: bool | None = None
    is_non_resident: bool | None = None
    is_new_build: bool | None = None
    legal_fee: Money | None = None
    survey_fee: Money | None = None
    moving_cost: Money | None = None
    other_costs: Money | None = None
    savings: Money | None = None
    income: Money | None = None
    partner_income: Money | None = None
    monthly_commitments: Money | None = None
    has_home_to_sell: bool | None = None
    sale_price: Money | None = None
    mortgage_owed: Money | None = None
    selling_costs: Money | None = None
    rate_pct: Annotated[Percent, Field(le=20)] | None = None
    term_years: Annotated[int, Field(ge=5, le=40)] | None = None
    monthly_limit: Money | None = None
    take_home_pay: Money | None = None
    other_spending: Money | None = None
    is_interest_only: bool | None = None
    expected_rent: Money | None = None


class ScenarioFields(BudgetFields):
    name: ScenarioName | None = None
    tool: MoneyTool | None = None
    result: FlatObject | None = None
    created_at: Timestamp | None = None
    is_deleted: bool | None = None


class PreferencesFields(ApiSchema):
    quiz_priorities: Annotated[list[ShortText], Field(max_length=3)] | None = None
    scheme_answers: FlatObject | None = None
    currency_format: CurrencyFormat | None = None
    show_pence: bool | None = None
