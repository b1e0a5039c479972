"""The `$name` values of the guide's answers. Every figure here comes from the region's rules."""

from decimal import Decimal

from gable.regions.schemas import RegionRules, TaxBand
from gable.regions.types import Region

BINDING_POINTS: dict[Region, str] = {
    "england": "You are legally bound from exchange of contracts.",
    "wales": "You are legally bound from exchange of contracts.",
    "scotland": "You are legally bound once missives are concluded.",
    "northern_ireland": "You are legally bound once the seller's signed acceptance is returned.",
    "ireland": "You are legally bound once you and the seller have both signed the contract.",
}


def build_placeholders(rules: RegionRules) -> dict[str, str]:
    if rules.tax_name is None or rules.default_fees is None:
        raise ValueError(f"The guide needs taxName and defaultFees for region={rules.region}")
    return {
        "region_name": format_region(rules),
        "binding_point": BINDING_POINTS[rules.region],
        "tax_name": rules.tax_name,
        "tax_bands": format_bands(rules.tax_bands, rules),
        "tax_deadline": describe_tax_deadline(rules),
        "first_time_relief": describe_first_time_relief(rules),
        "additional_home_tax": describe_additional_home_tax(rules),
        "refund_period": describe_refund_period(rules),
        "non_resident_tax": describe_non_resident_tax(rules),
        "income_multiple": describe_income_multiple(rules),
        "legal_fee": format_amount(rules.default_fees.legal_fee, rules),
        "survey_fee": format_amount(rules.default_fees.survey_fee, rules),
    }


def format_region(rules: RegionRules) -> str:
    return rules.region.replace("_", " ").title()


def format_amount(amount: Decimal, rules: RegionRules) -> str:
    symbol = "€" if rules.currency == "EUR" else "£"
    return f"{symbol}{amount:,}"


def format_bands(bands: list[TaxBand], rules: RegionRules) -> str:
    bounded_bands = [
        f"{band.rate_pct}% up to {format_amount(band.upper_bound, rules)}"
        for band in bands
        if band.upper_bound is not None
    ]
    return f"{', '.join(bounded_bands)} and {bands[-1].rate_pct}% above that"


def describe_tax_deadline(rules: RegionRules) -> str:
    if rules.tax_due_days is None:
        return f"{rules.tax_name} is due shortly after completion."
    return f"{rules.tax_name} is due within {rules.tax_due_days} days of completion."


def describe_first_time_relief(rules: RegionRules) -> str:
    if rules.first_time_bands is None:
        return f"There is no first-time buyer relief in {format_region(rules)}."
    bands = format_bands(rules.first_time_bands, rules)
    sentence = f"With first-time buyer relief in {format_region(rules)}, you pay {bands}"
    if price_cap := rules.first_time_price_cap:
        return f"{sentence}, as long as the price is {format_amount(price_cap, rules)} or less."
    return f"{sentence}."


def describe_additional_home_tax(rules: RegionRules) -> str:
    if (rule := rules.additional_property) is None:
        return f"{format_region(rules)} has no higher rate of {rules.tax_name} for a second home."
    subject = (
        f"In {format_region(rules)}, an additional home costing "
        f"{format_amount(rule.min_price, rules)} or more"
    )
    if rule.bands:
        bands = format_bands(rule.bands, rules)
        return f"{subject} is charged higher rates of {rules.tax_name}: {bands}."
    return (
        f"{subject} carries a surcharge of {rule.surcharge_pct}% of the whole price, "
        f"on top of the usual {rules.tax_name}."
    )


def describe_refund_period(rules: RegionRules) -> str:
    if rules.additional_property and rules.additional_property.refund_years:
        return f"You must sell within {rules.additional_property.refund_years} years."
    return "There is a time limit for selling, so ask your solicitor for your date."


def describe_non_resident_tax(rules: RegionRules) -> str:
    if (rule := rules.non_resident) is None:
        return f"{format_region(rules)} has no non-resident surcharge on {rules.tax_name}."
    return (
        f"In {format_region(rules)}, a buyer who is not resident in the UK pays a surcharge of "
        f"{rule.surcharge_pct}% of the whole price, on a home costing "
        f"{format_amount(rule.min_price, rules)} or more."
    )


def describe_income_multiple(rules: RegionRules) -> str:
    sentence = f"Lenders typically offer up to {rules.income_multiple} times your yearly income"
    if rules.first_time_income_multiple:
        return f"{sentence}, or {rules.first_time_income_multiple} times for first-time buyers."
    return f"{sentence}."
