import asyncio
from io import BytesIO
from uuid import uuid4

import pytest
from PIL import Image

from gable.photos.jobs import remove_deleted_photo_files
from gable.photos.jpeg import MAX_DIMENSION, MAX_FILE_BYTES
from gable.photos.service import MAX_PHOTO_COUNT
from tests.factories import build_mutation, create_photo, link_partners, save_manual_home
from tests.support import list_stored_files


def encode_image(image_format="JPEG", size=(320, 240)):
    buffer = BytesIO()
    Image.linear_gradient("L").resize(size).convert("RGB").save(buffer, image_format)
    return buffer.getvalue()


JPEG = encode_image()


async def post_photo(client, property_id, *, photo_id=None, content=JPEG):
    return await client.post(
        "/photos",
        data={"id": photo_id or str(uuid4()), "propertyId": property_id},
        files={"file": ("photo.jpg", content, "image/jpeg")},
    )


async def upload_photo(client, property_id):
    photo_id = str(uuid4())
    response = await post_photo(client, property_id, photo_id=photo_id)
    assert response.status_code == 201, response.text
    return photo_id


@pytest.fixture
async def property_id(buyer):
    return await save_manual_home(buyer)


@pytest.fixture
async def photo_id(buyer, property_id):
    return await upload_photo(buyer, property_id)


async def test_download_returns_uploaded_bytes(buyer, photo_id):
    response = await buyer.get(f"/photos/{photo_id}")

    assert (response.headers["content-type"], response.content) == ("image/jpeg", JPEG)


async def test_download_forbids_shared_caching(buyer, photo_id):
    response = await buyer.get(f"/photos/{photo_id}")

    assert response.headers["cache-control"].startswith("private")


async def test_upload_reaches_partner(buyer, other_buyer, property_id):
    await link_partners(buyer, other_buyer)

    photo_id = await upload_photo(buyer, property_id)

    assert (await other_buyer.get_records("photo"))[photo_id]["propertyId"] == property_id
    assert (await other_buyer.get(f"/photos/{photo_id}")).content == JPEG


async def test_repeated_upload_stores_one_file(context, buyer, property_id, photo_id):
    response = await post_photo(buyer, property_id, photo_id=photo_id)

    assert response.status_code == 201
    assert len(list_stored_files(context)) == 1


async def test_repeated_upload_does_not_restore_deleted_photo(buyer, property_id, photo_id):
    await buyer.edit_record("photo", photo_id, isDeleted=True)

    response = await post_photo(buyer, property_id, photo_id=photo_id)

    assert response.json()["isDeleted"] is True


@pytest.mark.parametrize(
    "content",
    [b"", b"<html></html>", encode_image("PNG"), JPEG[:3], JPEG[: len(JPEG) // 2]],
    ids=["empty", "html", "png", "signature_only", "truncated"],
)
async def test_upload_rejects_content_that_is_not_jpeg(context, buyer, property_id, content):
    response = await post_photo(buyer, property_id, content=content)

    assert (response.status_code, response.json()["code"]) == (422, "invalid_photo")
    assert not list_stored_files(context)


async def test_upload_rejects_oversized_dimensions(buyer, property_id):
    content = encode_image(size=(MAX_DIMENSION + 1, 8))

    response = await post_photo(buyer, property_id, content=content)

    assert "4,096 pixels" in response.json()["message"]


@pytest.mark.parametrize("size_bytes", [MAX_FILE_BYTES + 1, 2 * MAX_FILE_BYTES])
async def test_upload_rejects_oversized_file(buyer, property_id, size_bytes):
    response = await post_photo(buyer, property_id, content=JPEG.ljust(size_bytes, b"\0"))

    assert response.status_code == 413
    assert "10 MB" in response.json()["message"]


async def test_parallel_uploads_respect_photo_limit(context, buyer, property_id):
    for _ in range(MAX_PHOTO_COUNT - 1):
        await create_photo(context, buyer, property_id)

    responses = await asyncio.gather(*(post_photo(buyer, property_id) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [201, 409, 409]


async def test_deleted_photo_does_not_count_towards_limit(context, buyer, property_id, photo_id):
    for _ in range(MAX_PHOTO_COUNT - 1):
        await create_photo(context, buyer, property_id)
    await buyer.edit_record("photo", photo_id, isDeleted=True)

    assert (await post_photo(buyer, property_id)).status_code == 201


async def test_upload_to_removed_home_is_accepted(buyer, property_id):
    await buyer.edit_record("savedHome", property_id, isDeleted=True)

    assert (await post_photo(buyer, property_id)).status_code == 201


async def test_upload_to_another_journeys_home_is_not_found(other_buyer, property_id):
    assert (await post_photo(other_buyer, property_id)).status_code == 404


async def test_upload_by_professional_is_forbidden(professional, property_id):
    assert (await post_photo(professional, property_id)).status_code == 403


async def test_download_requires_token(client, photo_id):
    assert (await client.get(f"/photos/{photo_id}")).status_code == 401


async def test_download_by_unrelated_user_is_not_found(other_buyer, photo_id):
    assert (await other_buyer.get(f"/photos/{photo_id}")).status_code == 404


async def test_download_by_professional_is_not_found(professional, photo_id):
    assert (await professional.get(f"/photos/{photo_id}")).status_code == 404


async def test_download_by_former_partner_is_not_found(buyer, other_buyer, property_id):
    await link_partners(buyer, other_buyer)
    await buyer.delete("/partner/link")

    photo_id = await upload_photo(buyer, property_id)

    assert (await other_buyer.get(f"/photos/{photo_id}")).status_code == 404


async def test_former_partner_keeps_independent_copy(context, buyer, other_buyer, photo_id):
    await link_partners(buyer, other_buyer)
    await buyer.delete("/partner/link")

    await buyer.edit_record("photo", photo_id, isDeleted=True)
    await remove_deleted_photo_files(context)

    assert (await other_buyer.get(f"/photos/{photo_id}")).content == JPEG


async def test_download_of_deleted_photo_is_not_found(buyer, photo_id):
    await buyer.edit_record("photo", photo_id, isDeleted=True)

    assert (await buyer.get(f"/photos/{photo_id}")).status_code == 404


async def test_deleted_photo_cannot_be_restored(buyer, photo_id):
    await buyer.edit_record("photo", photo_id, isDeleted=True)

    result = await buyer.sync(build_mutation("photo", photo_id, {"isDeleted": False}))

    assert [rejection["code"] for rejection in result["rejections"]] == ["not_found"]


async def test_job_removes_only_files_of_deleted_photos(context, buyer, property_id, photo_id):
    kept_photo_id = await upload_photo(buyer, property_id)
    await buyer.edit_record("photo", photo_id, isDeleted=True)

    await remove_deleted_photo_files(context)

    assert len(list_stored_files(context)) == 1
    assert (await buyer.get(f"/photos/{kept_photo_id}")).status_code == 200
