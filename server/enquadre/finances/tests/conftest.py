import pytest


@pytest.fixture(autouse=True)
def frozen_clock(current_time):
    """Every test of this package runs on 2027-01-11."""
