from rest_framework.routers import SimpleRouter

from enquadre.records.anamnesis.views import AnamnesisViewSet

router = SimpleRouter(trailing_slash=False)
router.register("anamneses", AnamnesisViewSet, basename="anamneses")

urlpatterns = router.urls
