import pytest

from enquadre.records.models import ProgressNote, RecordEvent
from test.factories.patients import PatientFactory
from test.factories.records import NoteRevisionFactory, ProgressNoteFactory
from test.factories.scheduling import SessionFactory


@pytest.fixture
def note(patient):
    return ProgressNoteFactory(patient=patient, session=SessionFactory(patient=patient))


@pytest.fixture
def target_patient(account):
    return PatientFactory(name="Rafael Nogueira")


def request_move(api_client, note, patient):
    return api_client.post(f"/notes/{note.id}/move", {"patient": patient.id})


def test_moved_note_belongs_to_target_patient(api_client, note, target_patient):
    request_move(api_client, note, target_patient)

    assert ProgressNote.objects.get().patient == target_patient


def test_moved_note_has_no_session(api_client, note, target_patient):
    request_move(api_client, note, target_patient)

    assert ProgressNote.objects.get().session is None


def test_revisions_of_moved_note_survive_erasure_of_source_patient(api_client, patient, note, target_patient):
    revision = NoteRevisionFactory(note=note)
    request_move(api_client, note, target_patient)

    patient.delete()

    assert note.revisions.get() == revision


def test_repeated_move_is_logged_once_in_source_record(api_client, patient, note, target_patient):
    request_move(api_client, note, target_patient)
    request_move(api_client, note, target_patient)

    assert RecordEvent.objects.get(kind="note_moved").patient == patient


def test_move_to_same_patient_keeps_session(api_client, patient, note):
    request_move(api_client, note, patient)

    assert ProgressNote.objects.get().session == note.session


def test_move_invalidates_notes(api_client, note, target_patient, run_on_commit, invalidated_resources):
    with run_on_commit():
        request_move(api_client, note, target_patient)

    assert invalidated_resources == {"notes"}
