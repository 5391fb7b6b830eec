from fastapi import APIRouter

router = APIRouter()
editor_router = APIRouter()
