import uuid
from base64 import b64encode
from datetime import date

import pytest

from enquadre.core.account_scope import activate_account_scope
from enquadre.records.models import MAX_TEXT_LENGTH, ProgressNote
from enquadre.records.queries import SEARCH_PAGE_SIZE
from enquadre.records.views.pagination import TEXT_PAGE_SIZE
from test.clock import parse_local_time
from test.factories.patients import PatientFactory
from test.factories.records import ProgressNoteFactory
from test.factories.scheduling import SessionFactory


def build_body(patient, **fields):
    texts = {"complaint": "Insônia", "content": "", "observations": "", "plan": ""}
    return {"id": uuid.uuid4(), "patient": patient.id, "clinical_date": "2027-01-04", **texts, **fields}


def get_page(api_client, patient, **query):
    return api_client.get("/notes", {"patient": patient.id, **query}).json()


def search_notes(api_client, patient, text, **fields):
    return api_client.post("/notes/search", {"patient": patient.id, "text": text, **fields}).json()


def get_note_ids(*pages):
    return [uuid.UUID(note["id"]) for page in pages for note in page["results"]]


def test_repeated_create_stores_one_note(api_client, patient):
    body = build_body(patient)

    api_client.post("/notes", body)
    api_client.post("/notes", body)

    assert ProgressNote.objects.get().complaint == "Insônia"


def test_first_revision_has_id_of_note(api_client, patient):
    note = api_client.post("/notes", build_body(patient)).json()

    assert note["revision_id"] == note["id"]


def test_create_invalidates_notes(api_client, patient, run_on_commit, invalidated_resources):
    with run_on_commit():
        api_client.post("/notes", build_body(patient))

    assert invalidated_resources == {"notes"}


def test_archived_patient_accepts_closing_note(api_client):
    api_client.post("/notes", build_body(PatientFactory(archived=True), is_closing=True))

    assert ProgressNote.objects.get().is_closing


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"complaint": " \n"}, "note_empty"),
        ({"plan": "a" * (MAX_TEXT_LENGTH + 1)}, "max_length"),
        ({"clinical_date": "0207-01-04"}, "year_out_of_range"),
    ],
)
def test_invalid_note_is_refused(api_client, patient, fields, expected_code):
    response = api_client.post("/notes", build_body(patient, **fields))

    assert response.json()["field_errors"][0]["code"] == expected_code


def test_session_of_other_patient_is_refused(api_client, patient):
    response = api_client.post("/notes", build_body(patient, session=SessionFactory().id))

    assert response.json()["field_errors"][0]["field"] == "session"


def test_notes_are_ordered_by_clinical_date(api_client, patient):
    later_note = ProgressNoteFactory(patient=patient, clinical_date=date(2027, 1, 5))
    backdated_note = ProgressNoteFactory(patient=patient, clinical_date=date(2026, 12, 1))

    assert get_note_ids(get_page(api_client, patient)) == [later_note.id, backdated_note.id]


def test_list_leaves_out_other_patients(api_client, patient):
    ProgressNoteFactory()

    assert get_page(api_client, patient)["results"] == []


def test_pages_list_notes_of_one_date_once_each(api_client, patient):
    notes = ProgressNoteFactory.create_batch(TEXT_PAGE_SIZE + 2, patient=patient)

    first_page = get_page(api_client, patient)
    last_page = get_page(api_client, patient, cursor=first_page["next_cursor"])

    assert get_note_ids(first_page, last_page) == [note.id for note in reversed(notes)]


@pytest.mark.parametrize("path", ["/notes", "/notes/{id}/revisions"])
def test_cursor_with_malformed_position_is_refused(api_client, path):
    note = ProgressNoteFactory()
    query = {"patient": note.patient_id, "cursor": b64encode(b"p=x")}

    assert api_client.get(path.format(id=note.id), query).status_code == 404


def test_list_query_count_is_constant(api_client, patient, django_assert_max_num_queries):
    ProgressNoteFactory.create_batch(TEXT_PAGE_SIZE, patient=patient, session=SessionFactory(patient=patient))

    with django_assert_max_num_queries(3):
        get_page(api_client, patient)


def test_detail_includes_transcript(api_client):
    note = ProgressNoteFactory(transcript="Bom dia.")

    assert api_client.get(f"/notes/{note.id}").json()["transcript"] == "Bom dia."


@pytest.mark.parametrize(
    ("text", "expected_count"),
    [("reuniões", 1), ("REUNIOES", 1), ("  crises   ansied ", 1), ("crises luto", 0), (".*", 0)],
)
def test_search_matches_every_word_without_accents_or_case(api_client, patient, text, expected_count):
    ProgressNoteFactory(patient=patient, complaint="Ansiedade em reuniões.", content="Duas crises.")

    assert len(search_notes(api_client, patient, text)["results"]) == expected_count


def test_search_leaves_out_other_patients(api_client, patient):
    ProgressNoteFactory(complaint="Luto")

    assert search_notes(api_client, patient, "luto")["results"] == []


def test_search_leaves_out_other_accounts(api_client, other_account):
    with activate_account_scope(other_account):
        foreign_note = ProgressNoteFactory(complaint="Luto")

    assert search_notes(api_client, foreign_note.patient, "luto")["results"] == []


def test_search_pages_list_each_match_once(api_client, patient):
    notes = ProgressNoteFactory.create_batch(SEARCH_PAGE_SIZE + 1, patient=patient, complaint="Luto")
    ProgressNoteFactory.create_batch(2, patient=patient)

    first_page = search_notes(api_client, patient, "luto")
    last_page = search_notes(api_client, patient, "luto", cursor=first_page["next_cursor"])

    assert get_note_ids(first_page, last_page) == [note.id for note in reversed(notes)]


class TestLastPlan:
    @pytest.fixture
    def session(self, patient):
        return SessionFactory(patient=patient, start=parse_local_time("2027-01-11 22:00"))

    def get_note(self, api_client, session):
        return api_client.get("/notes/last-plan", {"session": session.id}).json()["note"]

    def test_comes_from_latest_note_that_has_plan(self, api_client, patient, session):
        ProgressNoteFactory(patient=patient, clinical_date=date(2027, 1, 4), plan="Exposição")
        ProgressNoteFactory(patient=patient, clinical_date=date(2026, 12, 28), plan="Registro")
        ProgressNoteFactory(patient=patient, clinical_date=date(2027, 1, 6), plan="")

        assert self.get_note(api_client, session)["plan"] == "Exposição"

    def test_skips_note_of_same_session(self, api_client, patient, session):
        ProgressNoteFactory(patient=patient, session=session)

        assert self.get_note(api_client, session) is None

    def test_skips_note_after_local_date_of_session(self, api_client, patient, session):
        ProgressNoteFactory(patient=patient, clinical_date=date(2027, 1, 12))

        assert self.get_note(api_client, session) is None


def test_session_notes_cover_local_month(api_client, patient):
    last_session = SessionFactory(patient=patient, start=parse_local_time("2027-01-31 22:00"))
    note = ProgressNoteFactory(patient=patient, session=last_session)
    ProgressNoteFactory(session=SessionFactory(start=parse_local_time("2026-12-31 22:00")))
    SessionFactory(start=parse_local_time("2027-01-15 10:00"))

    response = api_client.get("/notes/by-session", {"year": 2027, "month": 1})

    assert response.json() == [{"session": str(last_session.id), "note": str(note.id)}]


def test_standalone_note_counts_for_session_of_same_patient_and_date(api_client, patient):
    session = SessionFactory(patient=patient, start=parse_local_time("2027-01-04 22:00"))
    SessionFactory(patient=patient, start=parse_local_time("2027-01-03 22:00"))
    SessionFactory(start=session.start)
    note = ProgressNoteFactory(patient=patient, clinical_date=date(2027, 1, 4))

    response = api_client.get("/notes/by-session", {"year": 2027, "month": 1})

    assert response.json() == [{"session": str(session.id), "note": str(note.id)}]
