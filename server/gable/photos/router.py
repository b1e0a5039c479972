from fastapi import APIRouter

from gable.body_limits import UploadRoute

router = APIRouter(tags=["photos"], route_class=UploadRoute)
