from rest_framework.routers import SimpleRouter

from enquadre.supervision import views

router = SimpleRouter(trailing_slash=False, use_regex_path=False)
router.register("supervision-cases", views.SupervisionCaseViewSet, basename="supervision-cases")
router.register("supervision-groups", views.SupervisionGroupViewSet, basename="supervision-groups")
router.register("meetings", views.MeetingViewSet, basename="meetings")
router.register("opinions", views.OpinionViewSet, basename="opinions")

urlpatterns = router.urls
