"""What a question asks beyond its topic. Patterns match lower-case words without apostrophes."""

import re

from gable.ask.engine import ProfessionalKind
from gable.regions.types import Region

# "Northern Ireland" precedes "Ireland", which it contains.
REGION_PATTERNS: dict[Region, re.Pattern[str]] = {
    "northern_ireland": re.compile(r"\b(northern ireland|n ireland|in ni|belfast|derry)\b"),
    "ireland": re.compile(r"\b(ireland|irish|dublin|galway|limerick|in cork)\b"),
    "scotland": re.compile(r"\b(scotland|scottish|edinburgh|glasgow|aberdeen|dundee|lbtt)\b"),
    "wales": re.compile(r"\b(wales|welsh|cardiff|swansea|wrexham|ltt)\b"),
    "england": re.compile(r"\b((?<!bank of )england|london|manchester|birmingham|leeds|bristol)\b"),
}

# "What should I check?" asks for a checklist, not for a decision.
GENERAL_QUESTION_PATTERN = re.compile(
    r"\b(what|when|who|where|much|questions|things)( \w+)? (should|shall) (i|we) (be )?"
    r"(check|look|ask|know|bring|book|tell|start|expect|watch|think|arrange|get|give|do first)\w*"
)
ADVICE_REQUEST_PATTERN = re.compile(
    r"\b("
    r"(should|shall|shud|ought) (i|we|me|my|our)|(i|we) should|recommend|advi[cs]e (me|us)"
    r"|would (you|u) (\w+ )?(do|buy|go|take|pick|choose|walk)|(you|u) (think|suggest|advise|reckon)"
    r"|(best|better|right|ok|okay|safe|wise|sensible|worth|enough|good) (\w+ )?for (me|us|my|our)"
    r"|(my|our) (situation|case|circumstances|position|rights|options|chances|best)|personally"
    r"|(can|could) (i|we) (\w+ )?(afford|sue|claim against|force|take \w+ to court|make them)"
    r"|(am i|are we|would i be|would we be) (\w+ )?(liable|entitled|better off|mad|crazy|stupid"
    r"|daft|silly|overpaying|paying too|being|making a|likely|eligible|covered|protected|stuck)"
    r"|(will|would) (i|we) (\w+ )?(get|be) (accepted|approved|declined|refused)"
    r"|(do|have) (i|we) (have |got )?(a|any) (case|claim|comeback|rights)|where do (i|we) stand"
    r"|(can|could) (you|u) (check|review|look at|read|advise)|tell (me|us) (if|whether)"
    r"|do (i|we) (still )?(walk away|pull out|go ahead|carry on|proceed|accept|take it)"
    r"|can (he|she|they) (\w+ )?do (that|this)|(accept|take|approve|lend to|suits?) (me|us)|worth (me|us)"
    r")\b"
)
# A question is also personal when it both describes the asker's own case and asks for a verdict.
OWN_CASE_PATTERN = re.compile(
    r"\b(my|our|ours|im|ive|weve|were buying|(i|we) (have|had|am|are|earn|owe|want|found|like|love|exchanged)"
    r"|this (house|flat|one|place|property)|pounds|found|shows|says|flagged|offered|quoted)\b"
)
VERDICT_PATTERN = re.compile(
    r"\b(worth|better|best|safe|dangerous|serious|worr\w+|concerned|risky|wise|sensible|mistake"
    r"|enough|too (much|high|low|short|long)|(good|bad|fair) (deal|idea|price|rate|buy|move|offer)"
    r"|fair|reasonable|enforceable|legal to|anyway|deal ?breaker|(he|she|they) right|rip(ped)? off"
    r"|is (it|that|this) (ok|okay|legal|allowed|bad)|how bad"
    r"|which (lender|bank|mortgage|deal|one)|what (do|can) (i|we) do|what happens to (me|us)"
    r"|do (i|we) (?!need|have|get|pay|find|know|still)\w+ .*\bor)\b"
)

# Wording that decides the professional, whatever the topic.
PROFESSIONAL_PATTERNS: dict[ProfessionalKind, re.Pattern[str]] = {
    "lawyer": re.compile(r"\b(sue|court|liable|legally|rights|compensation|clause|covenant)\b"),
    "broker": re.compile(r"\b((which|what|best) (mortgage|lender)|remortgage)\b"),
}


def find_named_region(text: str) -> Region | None:
    return next((name for name, pattern in REGION_PATTERNS.items() if pattern.search(text)), None)


def asks_for_personal_advice(text: str) -> bool:
    text = GENERAL_QUESTION_PATTERN.sub("", text)
    asks_for_verdict = OWN_CASE_PATTERN.search(text) and VERDICT_PATTERN.search(text)
    return bool(asks_for_verdict or ADVICE_REQUEST_PATTERN.search(text))


def find_named_professional(text: str) -> ProfessionalKind | None:
    matches = (kind for kind, pattern in PROFESSIONAL_PATTERNS.items() if pattern.search(text))
    return next(matches, None)
