import re
import subprocess
import sys

import pytest
from django.conf import settings

from config import settings as production_settings
from dev.local_deployment import build_production_variables


def run_deploy_check(**variables):
    command = [sys.executable, "manage.py", "check", "--deploy", "--fail-level", "WARNING"]
    environment = build_production_variables() | variables
    return subprocess.run(command, cwd=settings.BASE_DIR, env=environment, capture_output=True, text=True)


def test_deploy_check_has_no_warning():
    result = run_deploy_check()

    assert result.returncode == 0, result.stderr


@pytest.mark.parametrize("name", ["DATABASE_URL", "ENCRYPTION_KEYS", "PUBLIC_URL", "REDIS_URL", "SECRET_KEY"])
def test_missing_variable_stops_startup(name):
    assert f"Set the {name} environment variable" in run_deploy_check(**{name: ""}).stderr


def test_malformed_encryption_key_stops_startup():
    assert "ENCRYPTION_KEYS[0] is invalid" in run_deploy_check(ENCRYPTION_KEYS="password").stderr


def test_production_settings_name_no_stand_in():
    values = [getattr(production_settings, name) for name in dir(production_settings) if name.isupper()]

    assert re.findall(r"'(?:dev|test)\.[\w.]+'", repr(values)) == []
