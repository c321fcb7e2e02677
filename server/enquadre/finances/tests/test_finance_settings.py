import pytest

from enquadre.finances.models import FinanceSettings
from enquadre.finances.tests.api_calls import get_field_errors
from test.database import read_raw_row


def put_settings(api_client, **overrides):
    body = {"pix_key_type": "cpf", "pix_key": "52998224725", "pix_city": "São Paulo", "accountant_email": ""}
    return api_client.put("/finance-settings", body | overrides)


def test_new_account_has_no_pix_key(api_client):
    assert api_client.get("/finance-settings").json()["pix_key"] == ""


@pytest.mark.parametrize(
    ("key_type", "typed_key", "expected_key"),
    [
        ("cpf", "529.982.247-25", "52998224725"),
        ("cnpj", "12.abc.345/01de-35", "12ABC34501DE35"),
        ("phone", "(11) 98765-4321", "+5511987654321"),
        ("email", " Helena@Example.com ", "helena@example.com"),
        ("random", "123E4567E12B12D1A456426655440000", "123e4567-e12b-12d1-a456-426655440000"),
        ("cpf", "", ""),
    ],
)
def test_pix_key_is_stored_in_directory_form(api_client, key_type, typed_key, expected_key):
    assert (
        put_settings(api_client, pix_key_type=key_type, pix_key=typed_key).json()["pix_key"] == expected_key
    )


@pytest.mark.parametrize("key_type", ["cpf", "cnpj", "phone", "email", "random"])
def test_key_that_does_not_match_its_type_is_refused(api_client, key_type):
    response = put_settings(api_client, pix_key_type=key_type, pix_key="12345")

    assert get_field_errors(response) == [("pix_key", "invalid_pix_key")]


def test_pix_key_needs_a_city(api_client):
    assert get_field_errors(put_settings(api_client, pix_city="")) == [("pix_city", "required")]


def test_repeated_save_keeps_one_row(api_client):
    put_settings(api_client)

    put_settings(api_client)

    assert FinanceSettings.objects.count() == 1


def test_pix_key_is_stored_encrypted(api_client):
    put_settings(api_client)

    assert "52998224725" not in read_raw_row(FinanceSettings.objects.get())
