from typing import Any

from django.contrib.auth.hashers import make_password

from enquadre.accounts.models import Account

TEST_PASSWORD = "enquadre-dev"

PERFORMANCE_EMAIL = "helena@example.com"
BASIC_EMAIL = "basic@example.com"
EMPTY_EMAIL = "empty@example.com"
INACTIVE_EMAIL = "inactive@example.com"

TEST_LOGINS = {
    PERFORMANCE_EMAIL: "Performance plan, full practice",
    BASIC_EMAIL: "Basic plan, small practice",
    EMPTY_EMAIL: "No data",
    INACTIVE_EMAIL: "Inactive subscription",
}


def create_test_account(**fields: Any) -> Account:
    default_fields = {
        "name": "Helena Prado",
        "reg_number": "06/154321",
        "cpf": "52998224725",
        "plan": Account.Plan.PERFORMANCE,
        "password": make_password(TEST_PASSWORD),
    }
    return Account.objects.create(**(default_fields | fields))
