from datetime import datetime, timedelta
from typing import Any
from urllib.parse import urlencode
from zoneinfo import ZoneInfo

from django.http import HttpRequest, HttpResponse
from django.shortcuts import get_object_or_404, redirect, render

from dev.google_calendar.google_account import GoogleAccount, Resource
from dev.google_calendar.models import StoredGoogleAccount, edit_google_account
from enquadre.calendar_sync.models import CalendarAuthorization
from enquadre.core.digests import compute_sha256

TIME_ZONE = ZoneInfo("America/Sao_Paulo")


def show_consent(request: HttpRequest) -> HttpResponse:
    """The simulated Google account has the e-mail address of the Enquadre account that is connecting."""
    state, scope = request.GET["state"], request.GET["scope"]
    authorization = get_object_or_404(CalendarAuthorization.unscoped, state_digest=compute_sha256(state))
    with edit_google_account(authorization.account.owner_email) as account:
        code = account.issue_code(scope)
    callback_url = f"{request.GET['redirect_uri']}?{urlencode({'state': state})}"
    context = {"email": account.email, "scope": scope, "code": code, "callback_url": callback_url}
    return render(request, "google_calendar/consent.html", context)


def describe_event(event: Resource) -> dict[str, Any]:
    start, end = (
        datetime.fromisoformat(event[name].get("dateTime") or f"{event[name]['date']}T00:00-03:00")
        for name in ("start", "end")
    )
    return {
        "id": event["id"],
        "title": event["summary"],
        "start": start,
        "duration_minutes": (end - start) // timedelta(minutes=1),
        "is_all_day": "date" in event["start"],
    }


def show_calendar(request: HttpRequest, email: str | None = None) -> HttpResponse:
    """Show the calendar of `email` or, without one, of the account that was used last."""
    rows = StoredGoogleAccount.objects.order_by("-updated_at")
    row = (rows.filter(email=email) if email else rows).first()
    account = GoogleAccount(**row.state) if row else None
    events = [describe_event(event) for event in account.list_live_events()] if account else []
    context = {
        "account": account,
        "events": sorted(events, key=lambda event: event["start"]),
        "emails": rows.values_list("email", flat=True)[:5],
        "time_zone": TIME_ZONE,
    }
    return render(request, "google_calendar/calendar.html", context)


def change_account(request: HttpRequest, email: str) -> HttpResponse:
    with edit_google_account(email) as account:
        match request.POST["action"]:
            case "revoke":
                account.revoke_grant()
            case "delete_calendar":
                account.delete_calendar()
            case "expire_sync_tokens":
                account.expire_sync_tokens()
            case "toggle_outage":
                account.has_outage = not account.has_outage
    return redirect("dev-calendar", email=email)


def change_event(request: HttpRequest, email: str, event_id: str) -> HttpResponse:
    with edit_google_account(email) as account:
        match request.POST["action"]:
            case "move":
                account.move_event(
                    event_id,
                    start=datetime.fromisoformat(request.POST["start"]).replace(tzinfo=TIME_ZONE),
                    duration_minutes=int(request.POST["duration_minutes"]),
                )
            case "make_all_day":
                account.make_event_all_day(event_id)
            case "delete":
                account.delete_event(event_id)
    return redirect("dev-calendar", email=email)
