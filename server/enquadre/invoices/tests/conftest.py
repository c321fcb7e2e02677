import pytest

from test.factories.invoices import TaxSettingsFactory


@pytest.fixture
def tax_settings(account):
    return TaxSettingsFactory()


@pytest.fixture
def post_action(api_client, run_on_commit):
    """A function that sends a POST and runs the tasks that it starts."""

    def send_post(path, body=None):
        with run_on_commit():
            return api_client.post(path, body)

    return send_post


@pytest.fixture
def issue_documents(post_action):
    def post_selection(payments, *kinds, **options):
        payment_ids = [payment.id for payment in payments]
        return post_action("/invoices", {"payment_ids": payment_ids, "kinds": kinds, **options})

    return post_selection
