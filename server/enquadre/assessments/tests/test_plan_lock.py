import pytest

from test.factories.assessments import AssessmentResultFactory, RiskFlagFactory


def test_basic_plan_cannot_create_result(post_result, set_plan):
    set_plan("basic")

    response = post_result()

    assert (response.status_code, response.json()["code"]) == (403, "plan_required")


def test_basic_plan_cannot_send_link(post_invitation, set_plan):
    set_plan("basic")

    assert post_invitation().status_code == 403


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/scales?language=en"),
        ("GET", "/assessments/invitations?patient={result.patient_id}"),
        ("GET", "/assessment-results?patient={result.patient_id}&scale_id=phq9"),
        ("GET", "/assessment-results/latest?patient={result.patient_id}"),
        ("GET", "/assessment-results/{result.id}"),
        ("DELETE", "/assessment-results/{result.id}"),
    ],
)
def test_basic_plan_is_refused(api_client, set_plan, method, path):
    result = AssessmentResultFactory()
    set_plan("basic")

    assert api_client.generic(method, path.format(result=result)).status_code == 403


def test_result_survives_downgrade(api_client, post_result, set_plan):
    expected_result = post_result().json()

    set_plan("basic")
    set_plan("performance")

    assert api_client.get(f"/assessment-results/{expected_result['id']}").json() == expected_result


@pytest.mark.parametrize(
    ("method", "path", "expected_status"),
    [
        ("GET", "/risk-flags", 200),
        ("GET", "/risk-flags/{flag.id}?language=en", 200),
        ("POST", "/risk-flags/{flag.id}/acknowledge", 204),
    ],
)
def test_open_flag_stays_available_on_basic_plan(api_client, set_plan, method, path, expected_status):
    flag = RiskFlagFactory()
    set_plan("basic")

    assert api_client.generic(method, path.format(flag=flag)).status_code == expected_status
