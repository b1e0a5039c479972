import pytest
from typer.testing import CliRunner

from gable.cli import cli, load_production_settings

VALID_ENVIRONMENT = {
    "DATABASE_URL": "mysql://gable@127.0.0.1/gable",
    "JWT_SECRET": "Zq3vN8xL0bT5yR7mK2wH9cD4fJ6gS1aP",
    "PUBLIC_URL": "https://api.example.com",
    "SMTP_HOST": "smtp.example.com",
    "SMTP_SENDER": "Gable <gable@example.com>",
    "REDIS_URL": "",
    "WEB_CONCURRENCY": "",
}


@pytest.fixture(autouse=True)
def production_environment(monkeypatch, tmp_path):
    monkeypatch.chdir(tmp_path)
    for name, value in VALID_ENVIRONMENT.items():
        monkeypatch.setenv(name, value)


def test_valid_environment_is_accepted():
    assert load_production_settings().smtp_security == "starttls"


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("JWT_SECRET", ""),
        ("JWT_SECRET", "changeme"),
        ("JWT_SECRET", "ab" * 32),
        ("PUBLIC_URL", "http://api.example.com"),
        ("SMTP_HOST", ""),
        ("DATABASE_URL", ""),
        ("WEB_CONCURRENCY", "2"),
    ],
)
def test_serve_refuses_an_unsafe_setting_and_names_it(name, value):
    result = CliRunner().invoke(cli, ["serve"], env={name: value})

    assert result.exit_code == 1
    assert name in result.stderr


def test_several_workers_are_accepted_with_redis(monkeypatch):
    monkeypatch.setenv("WEB_CONCURRENCY", "2")
    monkeypatch.setenv("REDIS_URL", "redis://127.0.0.1")

    assert load_production_settings().web_concurrency == 2
