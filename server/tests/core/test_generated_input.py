"""Seeded, generated input for what `openapi.json` describes loosely: mutations and frames."""

import json
import re
from uuid import uuid4

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from gable.events.handlers import FRAME_HANDLERS
from gable.sync.entities import ENTITIES_BY_NAME
from tests.factories import PROPERTY_FIELDS, build_mutation, save_manual_home

PUBLIC_PATH_PATTERN = r"/health|/auth/(email|social)/.*"

use_fixed_examples = settings(
    derandomize=True,
    database=None,
    deadline=None,
    max_examples=10,
    suppress_health_check=list(HealthCheck),
)
texts = st.text(st.characters(), max_size=20) | st.sampled_from(
    ["1", "99.5", "100000000", "9" * 12, "england", "9000-12-31T23:59:59-23:00", "\ud800", "\0"]
)
scalars = st.none() | st.booleans() | st.integers() | st.floats() | texts | st.uuids().map(str)
json_values = st.recursive(
    scalars, lambda items: st.lists(items) | st.dictionaries(texts, items), max_leaves=4
)


@st.composite
def draw_edit(draw):
    entity = ENTITIES_BY_NAME[draw(st.sampled_from(list(ENTITIES_BY_NAME)))]
    names = [field.alias for field in entity.record_schema.model_fields.values()]
    return entity.name, {draw(st.sampled_from(names) | texts): draw(json_values)}


@pytest.fixture
async def property_id(buyer):
    return await save_manual_home(buyer)


@pytest.fixture
async def socket(buyer, open_socket):
    return await open_socket(buyer.token)


@use_fixed_examples
@given(edits=st.lists(draw_edit(), min_size=40, max_size=40))
async def test_any_mutation_is_applied_or_rejected(buyer, property_id, edits):
    keys = {"savedHome": property_id, "rating": f"{property_id}:{buyer.user.id}", "stage": 1}
    keys |= dict.fromkeys(["budget", "preferences", "journey"], "current")
    required_fields = {"property": PROPERTY_FIELDS, "scenario": {"name": "Plan"}}
    mutations = [
        build_mutation(entity, keys.get(entity, uuid4()), required_fields.get(entity, {}) | fields)
        for entity, fields in edits
    ]

    response = await buyer.post(
        "/sync",
        content=json.dumps({"mutations": mutations}),
        headers={"Content-Type": "application/json"},
    )

    assert response.status_code == 200


@settings(use_fixed_examples, max_examples=100)
@given(
    frame_type=st.sampled_from(sorted(FRAME_HANDLERS)) | texts,
    data=st.dictionaries(
        st.sampled_from(["id", "threadId", "text", "documentId", "sequence"]), json_values
    ),
)
async def test_any_frame_is_answered_without_an_internal_error(socket, frame_type, data):
    await socket.send_frame(frame_type, data)

    [frame] = await socket.receive_pending_frames()

    assert frame["data"]["code"] != "internal_error"


async def test_nothing_private_answers_without_a_token(app, client):
    statuses = {
        (method, path): (
            await client.request(method, re.sub("{.*?}", str(uuid4()), path))
        ).status_code
        for path, operations in app.openapi()["paths"].items()
        if not re.fullmatch(PUBLIC_PATH_PATTERN, path)
        for method in operations
    }

    assert {operation for operation, status in statuses.items() if status != 401} == set()
