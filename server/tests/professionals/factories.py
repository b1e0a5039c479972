def build_professional_profile(**overrides):
    """A complete body for `PUT /me/professional-profile`."""
    defaults = {
        "kind": "lawyer",
        "firm": "Heaton Law",
        "area": "SK4 4NX",
        "bio": "Conveyancing for first-time buyers.",
        "feeNote": "Fixed fee of £1,500",
        "regulatorNumber": "123456",
    }
    return defaults | overrides


async def save_profile(professional, **overrides):
    response = await professional.put(
        "/me/professional-profile", json=build_professional_profile(**overrides)
    )
    assert response.status_code == 200, response.text
    return response.json()["profile"]
