from datetime import timedelta

import pytest

from test.factories.scheduling import SessionFactory


@pytest.fixture
def session(account, current_time):
    """A session 25 hours ahead."""
    return SessionFactory(start=current_time + timedelta(hours=25))


@pytest.fixture
def reminder_message(session, advance_clock, message_channel):
    """The reminder of `session`, just sent."""
    advance_clock(timedelta(hours=1))
    return message_channel.sent_messages.pop()
