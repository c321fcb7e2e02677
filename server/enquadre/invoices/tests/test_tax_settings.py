import pytest

from enquadre.invoices.models import TaxSettings
from test.factories.invoices import TaxSettingsFactory


def save_settings(api_client, **fields):
    return api_client.put("/tax-settings", {"city_code": "3304557", "regime": "individual", **fields})


def test_new_account_gets_psychology_defaults(api_client):
    body = api_client.get("/tax-settings").json()

    assert (body["city_code"], body["national_service_code"], body["nbs_code"]) == ("", "041601", "123019800")


def test_saved_settings_name_their_city(api_client):
    save_settings(api_client)

    assert api_client.get("/tax-settings").json()["city_name"] == "Rio de Janeiro, RJ"


def test_saving_again_keeps_dps_number(api_client):
    TaxSettingsFactory(last_dps_number=12)

    save_settings(api_client)

    assert TaxSettings.objects.get().last_dps_number == 12


@pytest.mark.parametrize(
    ("typed_cnpj", "expected_cnpj"),
    [("11.222.333/0001-81", "11222333000181"), (" 12.abc.345/01de-35 ", "12ABC34501DE35")],
)
def test_cnpj_is_stored_without_punctuation(api_client, typed_cnpj, expected_cnpj):
    assert save_settings(api_client, regime="simples", cnpj=typed_cnpj).json()["cnpj"] == expected_cnpj


@pytest.mark.parametrize(
    ("fields", "expected_error"),
    [
        ({"city_code": "9999999"}, ("city_code", "invalid")),
        ({"regime": "simples"}, ("cnpj", "required")),
        ({"regime": "simples", "cnpj": "11222333000182"}, ("cnpj", "invalid_cnpj")),
        ({"national_service_code": "4.16"}, ("national_service_code", "invalid")),
        ({"dps_series": 50000}, ("dps_series", "max_value")),
        ({"simples_tax_percent": "-1"}, ("simples_tax_percent", "min_value")),
    ],
)
def test_invalid_value_is_refused(api_client, fields, expected_error):
    [error] = save_settings(api_client, **fields).json()["field_errors"]

    assert (error["field"], error["code"]) == expected_error


@pytest.mark.parametrize(
    ("search_text", "expected_code"),
    [
        ("sao paulo", "3550308"),
        (" SÃO PAULO - SP", "3550308"),
        ("santa barbara d oeste", "3545803"),
        ("Bom Jesus/RS", "4302303"),
        ("brasília", "5300108"),
    ],
)
def test_city_search_puts_exact_name_first(api_client, search_text, expected_code):
    assert api_client.get("/cities", {"search": search_text}).json()[0]["code"] == expected_code
