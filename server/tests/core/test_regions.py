import json

from gable.regions.service import DATA_DIRECTORY


async def test_serves_each_data_file_unchanged(buyer):
    items = (await buyer.get("/regions")).json()["items"]

    expected = {path.stem: json.loads(path.read_bytes()) for path in DATA_DIRECTORY.glob("*.json")}
    assert {rules["region"]: rules for rules in items} == expected
