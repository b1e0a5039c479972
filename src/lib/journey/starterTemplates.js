const EXCHANGE_REGIONS = ['england', 'wales'];
const CONVEYANCING_REGIONS = [...EXCHANGE_REGIONS, 'northern_ireland'];
const UK_REGIONS = [...CONVEYANCING_REGIONS, 'scotland'];
const COUNCIL_TAX_REGIONS = [...EXCHANGE_REGIONS, 'scotland'];
const SURVEY_AFTER_OFFER_REGIONS = [...CONVEYANCING_REGIONS, 'ireland'];

const BUDGETING_TEMPLATES = [
  { slug: 'find_maximum', tool: 'afford' },
  { slug: 'value_current_home', isSelling: true, tool: 'situation' },
  { slug: 'get_redemption_figure', isSelling: true, tool: 'situation' },
  { slug: 'cost_purchase', tool: 'costs' },
  { slug: 'reserve_bid_cash', regions: ['scotland'], isCashPurchase: false },
  { slug: 'stress_test', isCashPurchase: false, tool: 'stress' },
  { slug: 'estimate_rent', isInvestor: true, tool: 'stress' },
  { slug: 'check_schemes', isInvestor: false, isCashPurchase: false, tool: 'schemes' },
  { slug: 'check_credit', isCashPurchase: false },
  { slug: 'build_saving_record', regions: ['ireland'], isCashPurchase: false },
];

const MORTGAGE_TEMPLATES = [
  { slug: 'gather_documents', isCashPurchase: false, tool: 'documents' },
  {
    slug: 'get_salary_certificate',
    regions: ['ireland'],
    isCashPurchase: false,
    tool: 'documents',
  },
  { slug: 'choose_broker', isCashPurchase: false, tool: 'brokers' },
  { slug: 'get_agreement_in_principle', regions: UK_REGIONS, isCashPurchase: false },
  { slug: 'get_approval_in_principle', regions: ['ireland'], isCashPurchase: false },
  { slug: 'prove_funds', isCashPurchase: true, tool: 'documents' },
  { slug: 'check_fund_access', isCashPurchase: true },
  { slug: 'appoint_solicitor', regions: ['scotland'], tool: 'lawyers' },
  { slug: 'choose_solicitor', regions: ['ireland'], tool: 'lawyers' },
];

const SEARCHING_TEMPLATES = [
  { slug: 'list_current_home', isSelling: true },
  { slug: 'set_priorities', tool: 'quiz' },
  { slug: 'set_alert', tool: 'alerts' },
  { slug: 'shortlist_homes', tool: 'browse' },
  { slug: 'read_home_report', regions: ['scotland'] },
  { slug: 'check_sold_prices', regions: ['ireland'] },
  { slug: 'compare_homes', tool: 'savedHomes' },
  { slug: 'book_second_viewing' },
  { slug: 'check_licensing', isInvestor: true },
  { slug: 'make_offer', regions: CONVEYANCING_REGIONS, tool: 'savedHomes' },
  { slug: 'note_interest', regions: ['scotland'], tool: 'chats' },
  { slug: 'submit_offer', regions: ['scotland'], tool: 'chats' },
  { slug: 'place_bid', regions: ['ireland'], tool: 'savedHomes' },
  { slug: 'pay_booking_deposit', regions: ['ireland'] },
];

const LEGAL_TEMPLATES = [
  { slug: 'instruct_conveyancer', regions: CONVEYANCING_REGIONS, tool: 'lawyers' },
  { slug: 'instruct_solicitor', regions: ['ireland'], tool: 'chats' },
  { slug: 'prove_identity', tool: 'documents' },
  { slug: 'apply_for_mortgage', isCashPurchase: false, tool: 'brokers' },
  { slug: 'order_searches', regions: EXCHANGE_REGIONS, tool: 'chats' },
  { slug: 'review_seller_searches', regions: ['northern_ireland'], tool: 'chats' },
  { slug: 'review_enquiries', regions: CONVEYANCING_REGIONS, tool: 'chats' },
  { slug: 'review_acceptance', regions: ['scotland'], tool: 'chats' },
  { slug: 'review_title_burdens', regions: ['scotland'], tool: 'chats' },
  { slug: 'agree_entry_date', regions: ['scotland'] },
  { slug: 'review_title_planning', regions: ['ireland'], tool: 'chats' },
  {
    slug: 'arrange_mortgage_protection',
    regions: ['ireland'],
    isCashPurchase: false,
    isInvestor: false,
  },
  { slug: 'decide_ownership', regions: CONVEYANCING_REGIONS, tool: 'chats' },
  { slug: 'complete_seller_forms', isSelling: true, tool: 'documents' },
];

const SURVEYS_TEMPLATES = [
  { slug: 'confirm_valuation', regions: SURVEY_AFTER_OFFER_REGIONS, isCashPurchase: false },
  { slug: 'book_survey', regions: CONVEYANCING_REGIONS, tool: 'surveyors' },
  { slug: 'book_engineer', regions: ['ireland'], tool: 'surveyors' },
  { slug: 'check_home_report_age', regions: ['scotland'] },
  { slug: 'order_specialist_reports', regions: ['scotland'], tool: 'surveyors' },
  { slug: 'get_repair_quotes', tool: 'documents' },
  { slug: 'review_price', regions: SURVEY_AFTER_OFFER_REGIONS },
];

const CLOSING_TEMPLATES = [
  { slug: 'check_mortgage_offer', regions: UK_REGIONS, isCashPurchase: false, tool: 'documents' },
  {
    slug: 'accept_letter_of_offer',
    regions: ['ireland'],
    isCashPurchase: false,
    tool: 'documents',
  },
  { slug: 'match_dates', isSelling: true, tool: 'chats' },
  { slug: 'confirm_bank_details' },
  { slug: 'sign_and_pay_deposit', regions: CONVEYANCING_REGIONS },
  { slug: 'sign_and_pay_balance', regions: ['ireland'] },
  { slug: 'conclude_missives', regions: ['scotland'], tool: 'chats' },
  { slug: 'insure_building' },
  { slug: 'exchange_contracts', regions: EXCHANGE_REGIONS, tool: 'chats' },
  { slug: 'get_signed_acceptance', regions: ['northern_ireland'], tool: 'chats' },
  { slug: 'get_countersigned_contract', regions: ['ireland'], tool: 'chats' },
  { slug: 'request_drawdown', regions: ['ireland'], isCashPurchase: false, tool: 'chats' },
  { slug: 'send_funds', tool: 'costs' },
  { slug: 'collect_keys' },
];

const MOVING_IN_TEMPLATES = [
  { slug: 'read_meters' },
  { slug: 'change_locks' },
  { slug: 'register_council_tax', regions: COUNCIL_TAX_REGIONS },
  { slug: 'register_rates', regions: ['northern_ireland'] },
  { slug: 'register_property_tax', regions: ['ireland'] },
  { slug: 'update_address', isInvestor: false },
  { slug: 'contact_factor', regions: ['scotland'] },
  { slug: 'contact_management_company', regions: ['ireland'] },
  { slug: 'confirm_registration', tool: 'chats' },
  { slug: 'reclaim_surcharge', regions: UK_REGIONS, isSelling: true, tool: 'chats' },
  { slug: 'get_safety_certificates', isInvestor: true, tool: 'documents' },
  { slug: 'protect_tenancy_deposit', regions: UK_REGIONS, isInvestor: true },
  { slug: 'register_tenancy', regions: ['ireland'], isInvestor: true },
  { slug: 'note_fixed_rate_end', isCashPurchase: false },
];

/**
 * Starter task templates in display order. `regions`, `isCashPurchase`, `isSelling` and
 * `isInvestor` restrict a template to matching journeys; an omitted condition matches all.
 * Synced records refer to `slug`, so a released slug must never be renamed or removed.
 */
export const STARTER_TEMPLATES = [
  BUDGETING_TEMPLATES,
  MORTGAGE_TEMPLATES,
  SEARCHING_TEMPLATES,
  LEGAL_TEMPLATES,
  SURVEYS_TEMPLATES,
  CLOSING_TEMPLATES,
  MOVING_IN_TEMPLATES,
].flatMap((templates, offset) =>
  templates.map((template) => ({
    ...template,
    key: `starter.${template.slug}`,
    stageIndex: offset + 1,
  })),
);
