from datetime import timedelta

from config.settings.web import PUBLIC_URL

CALENDAR_CLIENT = "dev.google_calendar.client.SimulatedCalendarClient"
CALENDAR_POLL_INTERVAL = timedelta(seconds=10)
# A development build, Expo Go and the browser preview.
CALENDAR_RETURN_SCHEMES = ["enquadre", "exp", "http"]

GOOGLE_CLIENT_ID = GOOGLE_CLIENT_SECRET = "development-only"
GOOGLE_CONSENT_URL = f"{PUBLIC_URL}/dev/calendar/consent"
GOOGLE_OAUTH_URL = GOOGLE_CALENDAR_URL = PUBLIC_URL

# The browser preview must keep its reference to the consent window, which is on another origin.
SECURE_CROSS_ORIGIN_OPENER_POLICY = None
