from functools import cache
from typing import Any

from drf_spectacular.utils import extend_schema
from rest_framework import mixins, status
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.serializers import BaseSerializer

from enquadre.accounts.permissions import HasPerformancePlan
from enquadre.assessments.invitations import create_invitation, delete_invitations, get_unanswered_invitations
from enquadre.assessments.models import AssessmentInvitation, AssessmentResult, AssessmentSource, RiskFlag
from enquadre.assessments.results import acknowledge_risk_flag, delete_result, record_result
from enquadre.assessments.scales import load_scales
from enquadre.assessments.scoring import find_risk_answers
from enquadre.assessments.serializers.invitations import AssessmentInvitationSerializer
from enquadre.assessments.serializers.results import (
    AssessmentResultSerializer,
    AssessmentScoreSerializer,
    ResultQuerySerializer,
    RiskFlagDetailSerializer,
    RiskFlagSerializer,
)
from enquadre.assessments.serializers.scales import LanguageQuerySerializer, ScaleSerializer
from enquadre.core.pagination import NewestFirstPagination
from enquadre.core.serializers import PatientQuerySerializer, parse_input
from enquadre.core.views import (
    AccountScopedView,
    AccountScopedViewSet,
    RepeatableCreateMixin,
    RepeatableDestroyMixin,
)


@cache
def serialize_scales(language: str) -> list[Any]:
    return [ScaleSerializer(scale).data for scale in load_scales(language).values()]


class ScaleListView(AccountScopedView):
    permission_classes = [HasPerformancePlan]

    @extend_schema(parameters=[LanguageQuerySerializer], responses=ScaleSerializer(many=True))
    def get(self, request: Request) -> Response:
        """Every scale, with its texts in `language`."""
        return Response(serialize_scales(**parse_input(LanguageQuerySerializer, request.query_params)))


class AssessmentInvitationViewSet(
    RepeatableCreateMixin[AssessmentInvitation], RepeatableDestroyMixin[AssessmentInvitation]
):
    """Links to scales. The list holds a patient's unanswered ones, at most one per scale."""

    permission_classes = [HasPerformancePlan]
    queryset = AssessmentInvitation.objects.all()
    serializer_class = AssessmentInvitationSerializer
    pagination_class = None

    @extend_schema(parameters=[PatientQuerySerializer])
    def list(self, request: Request) -> Response:
        patient_id = parse_input(PatientQuerySerializer, request.query_params)["patient"]
        invitations = get_unanswered_invitations(patient_id).select_related("link__message")
        return Response(self.get_serializer(invitations.order_by("created_at"), many=True).data)

    def perform_create(self, serializer: BaseSerializer[AssessmentInvitation]) -> None:
        values = dict(serializer.validated_data)
        serializer.instance = create_invitation(invitation_id=values.pop("id"), **values)

    def perform_destroy(self, row: AssessmentInvitation) -> None:
        delete_invitations(self.get_queryset().filter(id=row.id))


class ResultPagination(NewestFirstPagination):
    # The chart draws the first page, which holds more than a year of weekly results.
    page_size = 60
    ordering = ("-taken_at", "-id")


class AssessmentResultViewSet(
    mixins.RetrieveModelMixin,
    RepeatableCreateMixin[AssessmentResult],
    RepeatableDestroyMixin[AssessmentResult],
):
    """Scored answers to a scale. A result that is created here was answered in person."""

    permission_classes = [HasPerformancePlan]
    queryset = AssessmentResult.objects.select_related("risk_flag")
    serializer_class = AssessmentResultSerializer
    pagination_class = ResultPagination

    @extend_schema(parameters=[ResultQuerySerializer], responses=AssessmentScoreSerializer(many=True))
    def list(self, request: Request) -> Response:
        """A patient's results in one scale, newest first."""
        filters = parse_input(ResultQuerySerializer, request.query_params)
        page = self.paginate_queryset(AssessmentResult.objects.filter(**filters).defer("answers"))
        return self.get_paginated_response(AssessmentScoreSerializer(page, many=True).data)

    @extend_schema(parameters=[PatientQuerySerializer], responses=AssessmentScoreSerializer(many=True))
    @action(detail=False, url_path="latest", pagination_class=None)
    def list_latest_results(self, request: Request) -> Response:
        """A patient's latest result in each scale, newest first."""
        filters = parse_input(PatientQuerySerializer, request.query_params)
        results = AssessmentResult.objects.filter(**filters).defer("answers")
        latest_results = results.order_by("scale_id", "-taken_at", "-id").distinct("scale_id")
        newest_first = sorted(latest_results, key=lambda result: result.taken_at, reverse=True)
        return Response(AssessmentScoreSerializer(newest_first, many=True).data)

    def perform_create(self, serializer: BaseSerializer[AssessmentResult]) -> None:
        values = dict(serializer.validated_data)
        serializer.instance = record_result(
            result_id=values.pop("id"), source=AssessmentSource.IN_PERSON, **values
        )

    def perform_destroy(self, row: AssessmentResult) -> None:
        delete_result(row)


class RiskFlagViewSet(AccountScopedViewSet[RiskFlag]):
    """Flags are available on every plan, so that a downgrade never hides an open one."""

    queryset = RiskFlag.objects.select_related("result")
    serializer_class = RiskFlagDetailSerializer
    pagination_class = None

    @extend_schema(responses=RiskFlagSerializer(many=True))
    def list(self, request: Request) -> Response:
        """The open flags of all patients, oldest first."""
        flags = self.get_queryset().filter(acknowledged_at=None).only("result__patient_id")
        return Response(RiskFlagSerializer(flags.order_by("created_at"), many=True).data)

    @extend_schema(parameters=[LanguageQuerySerializer])
    def retrieve(self, request: Request, pk: str) -> Response:
        """The answers that raised the flag, in `language`. It holds no score."""
        result = self.get_object().result
        language = parse_input(LanguageQuerySerializer, request.query_params)["language"]
        scale = load_scales(language)[result.scale_id]
        detail = {
            "scale_name": scale.short_name,
            "taken_at": result.taken_at,
            "risk_answers": find_risk_answers(scale, result.answers),
        }
        return Response(RiskFlagDetailSerializer(detail).data)

    @extend_schema(request=None, responses={204: None})
    @action(detail=True, methods=["post"], url_path="acknowledge")
    def acknowledge_flag(self, request: Request, pk: str) -> Response:
        acknowledge_risk_flag(self.get_object())
        return Response(status=status.HTTP_204_NO_CONTENT)
