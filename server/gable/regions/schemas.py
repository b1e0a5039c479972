from datetime import date
from typing import Literal

from pydantic import ConfigDict, Field

from gable.regions.types import Region
from gable.schemas import ApiSchema, DecimalString


class RuleSchema(ApiSchema):
    # A misspelled key in a data file must fail, rather than drop a tax rule silently.
    model_config = ConfigDict(extra="forbid")


class TaxBand(RuleSchema):
    lower_bound: DecimalString = Field(alias="from")
    upper_bound: DecimalString | None = Field(alias="to")
    rate_pct: DecimalString


class AdditionalPropertyRule(RuleSchema):
    min_price: DecimalString
    surcharge_pct: DecimalString | None = None
    bands: list[TaxBand] | None = None
    refund_years: int | None = None


class NonResidentRule(RuleSchema):
    min_price: DecimalString
    surcharge_pct: DecimalString


class RoundingRule(RuleSchema):
    price_digits: int | None = None
    total_digits: int
    mode: Literal["down", "half_up"]


class DefaultFees(RuleSchema):
    legal_fee: DecimalString
    survey_fee: DecimalString
    moving_cost: DecimalString


class SellingFees(RuleSchema):
    agent_pct: DecimalString
    legal_fee: DecimalString


class PaymentStep(RuleSchema):
    event: str
    items: list[str]


class RegionRules(RuleSchema):
    region: Region
    tax_bands: list[TaxBand]
    income_multiple: DecimalString
    default_rate_pct: DecimalString
    currency: Literal["GBP", "EUR"] | None = None
    tax_name: str | None = None
    tax_short_name: str | None = None
    first_time_bands: list[TaxBand] | None = None
    first_time_price_cap: DecimalString | None = None
    additional_property: AdditionalPropertyRule | None = None
    non_resident: NonResidentRule | None = None
    new_build_vat_pct: DecimalString | None = None
    rounding: RoundingRule | None = None
    tax_due_days: int | None = None
    first_time_income_multiple: DecimalString | None = None
    min_deposit_pct: DecimalString | None = None
    buy_to_let_min_deposit_pct: DecimalString | None = None
    default_fees: DefaultFees | None = None
    selling_fees: SellingFees | None = None
    contract_deposit_pct: DecimalString | None = None
    payment_schedule: list[PaymentStep] | None = None
    local_tax_name: str | None = None
    energy_rating_name: str | None = None
    effective_from: date | None = None
    checked_on: date | None = None
    authority_name: str | None = None
    authority_url: str | None = None


class RegionList(ApiSchema):
    items: list[RegionRules]
