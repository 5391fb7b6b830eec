from fastapi import APIRouter

editor_router = APIRouter()
