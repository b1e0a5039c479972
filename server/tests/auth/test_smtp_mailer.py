import re
from email import message_from_bytes, policy

import pytest
from aiosmtpd.controller import Controller

from benchmarks.harness import find_free_port
from gable.mail import SmtpMailer

EMAIL = "priya@example.com"


class RecordingHandler:
    def __init__(self):
        self.envelopes = []

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        self.envelopes.append(envelope)
        return "250 OK"


@pytest.fixture
def smtp_settings(context):
    settings = context.settings
    settings.smtp_host, settings.smtp_port = "127.0.0.1", find_free_port()
    settings.smtp_security = "none"
    context.mailer = SmtpMailer(settings)
    return settings


@pytest.fixture
def envelopes(smtp_settings):
    """The emails received by a real SMTP server that offers no TLS."""
    controller = Controller(RecordingHandler(), smtp_settings.smtp_host, smtp_settings.smtp_port)
    controller.start()
    yield controller.handler.envelopes
    controller.stop()


async def test_smtp_server_receives_a_working_code(client, envelopes):
    await client.post("/auth/email/request", json={"email": EMAIL})

    [envelope] = envelopes
    body = message_from_bytes(envelope.content, policy=policy.default).get_content()
    code = re.search(r"\d{6}", body)[0]
    response = await client.post("/auth/email/verify", json={"email": EMAIL, "code": code})
    assert (envelope.rcpt_tos, response.status_code) == ([EMAIL], 200)


async def test_code_is_not_sent_in_plain_text_when_starttls_is_required(
    client, smtp_settings, envelopes
):
    smtp_settings.smtp_security = "starttls"

    response = await client.post("/auth/email/request", json={"email": EMAIL})

    assert (response.status_code, envelopes) == (503, [])


async def test_refused_connection_gives_a_clear_error(client, smtp_settings):
    response = await client.post("/auth/email/request", json={"email": EMAIL})

    assert (response.status_code, response.json()["code"]) == (503, "email_not_sent")
