from gable.schemas import ApiSchema


class SentEmail(ApiSchema):
    to: str
    subject: str
    body: str


class FakeMailer:
    """Prints each email and keeps it in memory, oldest first."""

    def __init__(self) -> None:
        self.sent: list[SentEmail] = []

    async def send(self, *, to: str, subject: str, body: str) -> None:
        self.sent.append(SentEmail(to=to, subject=subject, body=body))
        print(f"Email to {to}: {subject}\n{body}", flush=True)
