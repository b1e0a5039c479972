from datetime import date
from typing import Annotated, Literal, Self

from pydantic import AnyUrl, UrlConstraints, model_validator

from gable.regions.schemas import RuleSchema
from gable.regions.types import Region
from gable.schemas import ApiSchema, Money, Percent

# The facts that the app can supply: see src/lib/schemes.
FactName = Literal[
    "ageBand",
    "hasFirstTimeBuyer",
    "hasHelpToBuyIsa",
    "hasInsufficientOffers",
    "hasMortgage",
    "housing",
    "isFreshStart",
    "isInLondon",
    "isJointPurchase",
    "isMainHome",
    "isNewBuild",
    "isOnlyHome",
    "isPriorityGroup",
    "isRepayment",
    "lifetimeIsa",
    "ownsHome",
]


class SchemeCaps(RuleSchema):
    """Caps are inclusive. A price above `unconfirmed_above_price` needs the provider to confirm."""

    max_price: Money | None = None
    unconfirmed_above_price: Money | None = None
    max_income: Money | None = None


class SchemeCriteria(SchemeCaps):
    first_time_only: bool = False
    first_time_alternative: FactName | None = None
    min_deposit_pct: Percent | None = None
    max_deposit_pct: Percent | None = None
    accepted_values: dict[FactName, list[bool | str]] | None = None
    unconfirmed_values: dict[FactName, list[bool | str]] | None = None


class SchemeVariant(RuleSchema):
    """The higher caps that apply when `fact` is true."""

    fact: FactName
    criteria: SchemeCaps


class TaxReliefBenefit(RuleSchema):
    kind: Literal["tax_relief"]


class ShareOfPriceBenefit(RuleSchema):
    kind: Literal["share_of_price"]
    pct: Percent
    max_amount: Money | None = None


class Scheme(RuleSchema):
    id: str
    regions: list[Region]
    name: str
    summary: str
    description: str
    url: Annotated[AnyUrl, UrlConstraints(allowed_schemes=["https"], host_required=True)]
    checked_on: date
    criteria: SchemeCriteria
    variant: SchemeVariant | None = None
    price_note: str | None = None
    benefit: TaxReliefBenefit | ShareOfPriceBenefit | None = None
    opens_on: date | None = None
    closes_on: date | None = None
    is_status_unconfirmed: bool = False

    @model_validator(mode="after")
    def require_price_note(self) -> Self:
        if self.criteria.unconfirmed_above_price is not None and not self.price_note:
            raise ValueError(f"priceNote is required with unconfirmedAbovePrice (id={self.id})")
        return self


class SchemeList(ApiSchema):
    items: list[Scheme]
