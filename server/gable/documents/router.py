from fastapi import APIRouter

from gable.body_limits import UploadRoute

router = APIRouter(tags=["documents"], route_class=UploadRoute)
