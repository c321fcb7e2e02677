import csv
from datetime import date
from io import StringIO

import pytest

from test.factories.finances import FinanceEntryFactory, SettledEntryFactory
from test.factories.patients import PatientFactory
from test.pdf import extract_pdf_text

JANUARY = {"month": "2027-01"}


def read_csv_rows(api_client):
    text = api_client.get("/finance-reports/csv", JANUARY).content.decode("utf-8-sig")
    return list(csv.reader(StringIO(text), delimiter=";"))


def read_pdf_text(api_client):
    return extract_pdf_text(api_client.get("/finance-reports/pdf", JANUARY).content)


@pytest.fixture
def month_entries(account):
    patient = PatientFactory(
        name="Caio Menezes", cpf="01234567890", payer_name="Roberto Menezes", payer_cpf="11144477735"
    )
    first_entry = SettledEntryFactory(patient=patient, amount="1000.00", payment__date=date(2027, 1, 4))
    FinanceEntryFactory(
        patient=patient, amount="250.50", payment=first_entry.payment, description="Laudo de TDAH"
    )
    SettledEntryFactory(is_expense=True, amount="400.00", description="Sala 12", payment__method="transfer")
    FinanceEntryFactory(amount="999.00")
    SettledEntryFactory(amount="888.00", payment__date=date(2026, 12, 31))


def test_csv_has_one_row_per_payment_then_totals(api_client, month_entries):
    assert [";".join(row) for row in read_csv_rows(api_client)] == [
        "Data;Tipo;Categoria;Descrição;Pagador;CPF do pagador;Paciente;CPF do paciente;"
        "Forma de pagamento;Valor",
        "04/01/2027;Receita;Sessão;;Roberto Menezes;111.444.777-35;Caio Menezes;012.345.678-90;Pix;1250,50",
        "11/01/2027;Despesa;Aluguel da sala;Sala 12;;;;;Transferência;-400,00",
        "",
        "Totais por categoria",
        "Receita;Sessão;1250,50",
        "Despesa;Aluguel da sala;400,00",
        "",
        "Receitas recebidas;;1250,50",
        "Despesas pagas;;400,00",
        "Saldo;;850,50",
    ]


def test_name_that_starts_with_equals_sign_stays_text_in_csv(api_client):
    SettledEntryFactory(patient__name="=HYPERLINK(A1)")

    assert read_csv_rows(api_client)[1][4] == "'=HYPERLINK(A1)"


@pytest.mark.parametrize(
    "expected_text",
    [
        "janeiro de 2027",
        "Roberto Menezes CPF 111.444.777-35",
        "Caio Menezes CPF 012.345.678-90",
        "Sessão R$ 1.250,50",
        "Aluguel da sala R$ 400,00",
        "SALDO R$ 850,50",
    ],
)
def test_pdf_has_people_and_totals(api_client, month_entries, expected_text):
    assert expected_text in read_pdf_text(api_client)


def test_pdf_omits_the_description_of_a_patients_entry(api_client, month_entries):
    assert "TDAH" not in read_pdf_text(api_client)


def test_markup_in_a_name_stays_text_in_pdf(api_client):
    SettledEntryFactory(patient__name="#panic() *Ana*")

    assert "#panic() *Ana*" in read_pdf_text(api_client)


def test_month_without_payments_has_a_pdf_with_zero_balance(api_client):
    assert "SALDO R$ 0,00" in read_pdf_text(api_client)


def test_report_totals_are_grouped_by_category(api_client, month_entries):
    assert api_client.get("/finance-reports", JANUARY).json()["totals"] == {
        "income_categories": [{"category": "session", "amount": "1250.50"}],
        "expense_categories": [{"category": "rent", "amount": "400.00"}],
        "income_amount": "1250.50",
        "expense_amount": "400.00",
        "balance": "850.50",
    }


def test_report_lists_each_paying_patient_once(api_client):
    patient = PatientFactory()
    SettledEntryFactory.create_batch(2, patient=patient)
    SettledEntryFactory(is_expense=True)

    assert api_client.get("/finance-reports", JANUARY).json()["patient_ids"] == [str(patient.id)]
