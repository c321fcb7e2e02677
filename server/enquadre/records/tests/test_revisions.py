import uuid

import pytest

from test.concurrency import run_concurrently
from test.factories.records import FormulationFactory, ProgressNoteFactory


class TextEditor:
    """Edits one field of a note or a formulation through the API."""

    def __init__(self, api_client, path, field_name):
        self.api_client = api_client
        self.path = path
        self.field_name = field_name
        self.initial_revision = api_client.get(path).json()

    def build_edit(self, text, **fields):
        revision_ids = {"revision_id": uuid.uuid4(), "base_revision_id": self.initial_revision["revision_id"]}
        return {**self.initial_revision, **revision_ids, self.field_name: text, **fields}

    def send_edit(self, edit):
        return self.api_client.put(self.path, edit).status_code

    def list_texts(self):
        """Return the current text, then the earlier ones."""
        earlier_revisions = self.api_client.get(f"{self.path}/revisions").json()["results"]
        return [item[self.field_name] for item in [self.api_client.get(self.path).json(), *earlier_revisions]]


@pytest.fixture(params=["note", "formulation"])
def editor(request, api_client):
    if request.param == "note":
        return TextEditor(api_client, f"/notes/{ProgressNoteFactory(content='original').id}", "content")
    return TextEditor(api_client, f"/formulations/{FormulationFactory(body='original').patient_id}", "body")


@pytest.fixture
def blank_formulation_editor(api_client, patient):
    return TextEditor(api_client, f"/formulations/{patient.id}", "body")


def test_each_edit_keeps_earlier_revision(editor):
    first_edit = editor.build_edit("first")

    editor.send_edit(first_edit)
    editor.send_edit(editor.build_edit("second", base_revision_id=first_edit["revision_id"]))

    assert editor.list_texts() == ["second", "first", "original"]


def test_repeated_edit_adds_no_revision(editor):
    edit = editor.build_edit("first")

    assert [editor.send_edit(edit), editor.send_edit(edit)] == [204, 204]
    assert editor.list_texts() == ["first", "original"]


def test_edit_repeated_after_later_edit_changes_nothing(editor):
    first_edit = editor.build_edit("first")
    editor.send_edit(first_edit)
    editor.send_edit(editor.build_edit("second", base_revision_id=first_edit["revision_id"]))

    assert editor.send_edit(first_edit) == 204
    assert editor.list_texts() == ["second", "first", "original"]


def test_edit_of_stale_revision_is_refused(editor):
    editor.send_edit(editor.build_edit("tablet"))

    assert editor.send_edit(editor.build_edit("phone")) == 412
    assert editor.list_texts() == ["tablet", "original"]


def test_edit_based_on_refused_edit_is_refused(editor):
    editor.send_edit(editor.build_edit("tablet"))
    refused_edit = editor.build_edit("phone")
    editor.send_edit(refused_edit)

    assert editor.send_edit(editor.build_edit("phone", base_revision_id=refused_edit["revision_id"])) == 412


def test_resolution_keeps_text_that_was_not_chosen(editor):
    tablet_edit = editor.build_edit("tablet")
    editor.send_edit(tablet_edit)
    resolution = editor.build_edit(
        "tablet", base_revision_id=tablet_edit["revision_id"], conflicting_text=editor.build_edit("phone")
    )

    editor.send_edit(resolution)
    editor.send_edit(resolution)

    assert editor.list_texts() == ["tablet", "phone", "tablet", "original"]


def test_edit_invalidates_its_resource(editor, run_on_commit, invalidated_resources):
    with run_on_commit():
        editor.send_edit(editor.build_edit("first"))

    assert invalidated_resources == {editor.path.split("/")[1]}


@pytest.mark.django_db(transaction=True)
def test_one_of_two_concurrent_edits_is_refused(editor):
    assert sorted(run_concurrently(lambda: editor.send_edit(editor.build_edit("edited")))) == [204, 412]


def test_first_formulation_has_no_earlier_revision(blank_formulation_editor):
    blank_formulation_editor.send_edit(blank_formulation_editor.build_edit("first"))

    assert blank_formulation_editor.list_texts() == ["first"]


def test_first_formulation_from_second_device_is_refused(blank_formulation_editor):
    blank_formulation_editor.send_edit(blank_formulation_editor.build_edit("tablet"))

    assert blank_formulation_editor.send_edit(blank_formulation_editor.build_edit("phone")) == 412
