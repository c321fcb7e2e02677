from rest_framework.routers import SimpleRouter

from enquadre.recordings.views import RecordingViewSet

router = SimpleRouter(trailing_slash=False, use_regex_path=False)
router.register("recordings", RecordingViewSet, basename="recordings")

urlpatterns = router.urls
