import uuid
from datetime import timedelta

import pytest
from django.utils import timezone

from enquadre.accounts.models import Account
from enquadre.core.account_scope import activate_account_scope
from enquadre.finances.models import Payment
from enquadre.invoices.models import Invoice
from enquadre.invoices.tests.payments import GUARDIAN_FIELDS, create_payment
from test.concurrency import run_concurrently
from test.database import capture_queries
from test.factories.certificates import CertificateFactory
from test.factories.finances import FinanceEntryFactory, SettledEntryFactory
from test.factories.invoices import TaxSettingsFactory


@pytest.fixture
def preview_documents(api_client):
    def post_selection(*payments):
        return api_client.post("/invoices/preview", {"payment_ids": [item.id for item in payments]}).json()

    return post_selection


def get_requirements(preview, kind):
    return [item["requirement"] for item in preview["missing_items"] if item["kind"] == kind]


def list_uncovered_ids(api_client, **query):
    return [row["id"] for row in api_client.get("/uncovered-payments", query).data["results"]]


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/invoices"),
        ("POST", "/invoices"),
        ("GET", "/uncovered-payments"),
        ("GET", "/receipt-files"),
        ("PUT", "/tax-settings"),
    ],
)
def test_basic_plan_is_refused(api_client, method, path):
    Account.objects.update(plan="basic")

    response = api_client.generic(method, path)

    assert (response.status_code, response.json()["code"]) == (403, "plan_required")


def test_list_sums_entries_of_payment(api_client):
    create_payment(session_starts=["2027-01-04 10:00", "2027-01-05 10:00"])

    [row] = api_client.get("/uncovered-payments").json()["results"]

    assert (row["amount"], row["entry_count"]) == ("400.00", 2)


def test_list_has_only_received_income(api_client):
    FinanceEntryFactory()
    SettledEntryFactory(is_expense=True)

    assert list_uncovered_ids(api_client) == []


@pytest.mark.parametrize(
    ("query", "is_listed"), [({}, True), ({"kind": "nfse"}, True), ({"kind": "health_receipt"}, False)]
)
def test_payment_with_receipt_still_lacks_nfse(api_client, issue_documents, query, is_listed):
    payment = create_payment()

    issue_documents([payment], "health_receipt")

    assert (payment.id in list_uncovered_ids(api_client, **query)) == is_listed


def test_income_without_patient_never_lacks_receipt(api_client):
    SettledEntryFactory(patient=None, category="supervision")

    assert list_uncovered_ids(api_client, kind="health_receipt") == []


def test_id_list_spans_all_pages(api_client):
    SettledEntryFactory.create_batch(31)

    assert len(api_client.get("/uncovered-payments/ids").json()["payment_ids"]) == 31


def test_siblings_share_one_nfse(sefin, tax_settings, issue_documents):
    payments = [create_payment(name=name, cpf="", **GUARDIAN_FIELDS) for name in ["Bento", "Sofia"]]

    issue_documents(payments, "nfse")

    invoice = Invoice.objects.get()
    assert (invoice.payer_name, invoice.amount) == ("Carla Figueiredo", 400)
    assert invoice.description == (
        "Paciente: Bento. Atendimento psicológico. Sessão: 05/01/2027. "
        "Paciente: Sofia. Atendimento psicológico. Sessão: 05/01/2027."
    )


def test_each_payer_gets_own_nfse(preview_documents):
    preview = preview_documents(create_payment(), create_payment(**GUARDIAN_FIELDS))

    payer_names = [draft["payer_name"] for draft in preview["drafts"] if draft["kind"] == "nfse"]
    assert payer_names == ["Marina Albuquerque", "Carla Figueiredo"]


def test_income_without_patient_gets_nfse_without_payer(sefin, tax_settings, issue_documents):
    entry = SettledEntryFactory(patient=None, category="supervision")

    issue_documents([entry.payment], "nfse", "health_receipt")

    assert list(Invoice.objects.values_list("kind", "state", "payer_name")) == [("nfse", "issued", "")]


@pytest.mark.parametrize(
    ("patient_fields", "expected_for_nfse", "expected_for_receipt"),
    [
        ({}, [], []),
        ({"cpf": ""}, ["cpf"], ["cpf"]),
        ({"cpf": "", **GUARDIAN_FIELDS}, [], ["cpf"]),
        ({"guardian_name": "Carla"}, ["guardian_cpf"], ["guardian_cpf"]),
        ({"payer_name": "Roberto", **GUARDIAN_FIELDS}, ["payer_cpf"], ["payer_cpf"]),
    ],
)
def test_preview_lists_missing_cpf(
    sefin, tax_settings, preview_documents, patient_fields, expected_for_nfse, expected_for_receipt
):
    preview = preview_documents(create_payment(**patient_fields))

    assert get_requirements(preview, "nfse") == expected_for_nfse
    assert get_requirements(preview, "health_receipt") == expected_for_receipt


def test_preview_lists_what_new_account_lacks(preview_documents, settings):
    settings.NFSE_API_URL = "https://127.0.0.1"
    Account.objects.update(cpf="")

    preview = preview_documents(create_payment())

    assert get_requirements(preview, "nfse") == ["tax_settings", "certificate", "account_cpf"]
    assert get_requirements(preview, "health_receipt") == ["account_cpf"]


def test_preview_reports_expired_certificate(sefin, tax_settings, preview_documents):
    CertificateFactory(expires_at=timezone.now() - timedelta(days=1))

    assert get_requirements(preview_documents(create_payment()), "nfse") == ["certificate_renewal"]


def test_company_needs_no_account_cpf(sefin, preview_documents):
    TaxSettingsFactory(regime="simples", cnpj="12ABC34501DE35")
    Account.objects.update(cpf="")

    assert get_requirements(preview_documents(create_payment()), "nfse") == []


def test_preview_reports_unconfigured_gateway(preview_documents):
    assert get_requirements(preview_documents(create_payment()), "nfse") == ["gateway"]


def test_missing_data_for_one_kind_stops_both(issue_documents):
    response = issue_documents([create_payment()], "health_receipt", "nfse")

    assert (response.json()["code"], Invoice.objects.count()) == ("invoice_data_missing", 0)


def test_repeated_request_creates_nothing(issue_documents):
    payment = create_payment()
    issue_documents([payment], "health_receipt")

    response = issue_documents([payment, payment], "health_receipt", "health_receipt")

    assert (response.json()["invoices"], Invoice.objects.count()) == ([], 1)


@pytest.mark.django_db(transaction=True)
def test_concurrent_requests_create_one_document_of_each_kind(sefin, tax_settings, api_client):
    body = {"payment_ids": [create_payment().id], "kinds": ["nfse", "health_receipt"]}

    run_concurrently(lambda: api_client.post("/invoices", body), thread_count=4)

    assert sorted(Invoice.objects.values_list("kind", flat=True)) == ["health_receipt", "nfse"]


def test_payment_of_another_account_is_ignored(issue_documents, other_account):
    with activate_account_scope(other_account):
        payment = create_payment()

    issue_documents([payment], "health_receipt")

    assert (Invoice.unscoped.count(), Payment.unscoped.get().is_locked) == (0, False)


@pytest.mark.parametrize("kind", ["nfse", "health_receipt"])
def test_external_document_covers_payment_without_any_data(issue_documents, api_client, kind):
    issue_documents([create_payment(cpf="")], kind, is_external=True)

    assert (Invoice.objects.get().state, list_uncovered_ids(api_client, kind=kind)) == ("issued", [])


def test_selection_above_limit_is_refused(api_client):
    response = api_client.post("/invoices/preview", {"payment_ids": [uuid.uuid4()] * 5001})

    assert response.json()["field_errors"][0]["code"] == "max_length"


def test_query_count_does_not_grow_with_payments(api_client, issue_documents):
    def count_queries(payment_count):
        payments = [create_payment() for _ in range(payment_count)]
        with capture_queries() as queries:
            api_client.get("/uncovered-payments")
            file_id = issue_documents(payments, "health_receipt").json()["invoices"][0]["receipt_file"]
            for path in ["/invoices", "/receipt-files", f"/receipt-files/{file_id}"]:
                api_client.get(path)
        return len(queries)

    assert count_queries(1) == count_queries(8)
