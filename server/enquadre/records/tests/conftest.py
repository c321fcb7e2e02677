import pytest

from test.factories.patients import PatientFactory


@pytest.fixture
def patient(account):
    return PatientFactory()
