from datetime import timedelta

from config.settings.base import env

CALENDAR_CLIENT = "enquadre.calendar_sync.google.client.GoogleCalendarClient"
CALENDAR_POLL_INTERVAL = timedelta(seconds=env.int("CALENDAR_POLL_SECONDS", default=120))
# The OAuth callback redirects only to these URL schemes.
CALENDAR_RETURN_SCHEMES = ["enquadre"]

# Without both, the adapter sends no request.
GOOGLE_CLIENT_ID = env.str("GOOGLE_CLIENT_ID", default="")
GOOGLE_CLIENT_SECRET = env.str("GOOGLE_CLIENT_SECRET", default="")

GOOGLE_CONSENT_URL = "https://accounts.google.com/o/oauth2/v2/auth"
GOOGLE_OAUTH_URL = "https://oauth2.googleapis.com"
GOOGLE_CALENDAR_URL = "https://www.googleapis.com/calendar/v3"
GOOGLE_TIMEOUT_SECONDS = 10.0
