"""Checks an uploaded video against the limits without decoding it."""

from pathlib import Path
from typing import BinaryIO

import av
from av.container import InputContainer

from qalada.features.media.errors import (
    CorruptFileError,
    UnsupportedFileError,
    VideoResolutionError,
    VideoTooLongError,
)
from qalada.features.media.rules import MAX_VIDEO_SECONDS, MAX_VIDEO_SIDES, VIDEO_TOLERANCE_SECONDS

MATROSKA_SIGNATURE = b"\x1a\x45\xdf\xa3"
QUICKTIME_FIRST_ATOMS = (b"ftyp", b"moov", b"mdat", b"wide", b"free")


def open_video(source: BinaryIO | Path, **decoder_options: str) -> InputContainer:
    # Other demuxers, such as playlists, can open files and URLs that the upload names.
    container_options = {"format_whitelist": "mov,matroska"}
    return av.open(source, "r", options=decoder_options, container_options=container_options)


def probe_video(file: BinaryIO) -> float:
    """Return the duration in seconds, or raise the reason why `file` is refused."""
    file.seek(0)
    header = file.read(8)
    if not header.startswith(MATROSKA_SIGNATURE) and header[4:] not in QUICKTIME_FIRST_ATOMS:
        raise UnsupportedFileError
    file.seek(0)
    try:
        # Opening would otherwise decode a frame, which takes over 30 MB in 4K.
        with open_video(file, skip_frame="all") as container:
            check_video_stream(container)
            return measure_duration(container)
    # A damaged offset makes FFmpeg seek `file` to an invalid position.
    except (av.FFmpegError, OSError, ValueError) as error:
        raise CorruptFileError from error


def check_video_stream(container: InputContainer) -> None:
    if not container.streams.video or not container.streams.video[0].cctx:
        raise UnsupportedFileError
    stream = container.streams.video[0]
    short_side, long_side = sorted((stream.cctx.width, stream.cctx.height))
    if short_side == 0:
        raise CorruptFileError
    if long_side > MAX_VIDEO_SIDES[0] or short_side > MAX_VIDEO_SIDES[1]:
        raise VideoResolutionError


def measure_duration(container: InputContainer) -> float:
    """Read the packet timestamps, because the header's duration can be absent or wrong."""
    stream = container.streams.video[0]
    start_pts = stream.start_time or 0
    duration = 0.0
    frame_count = 0
    for packet in container.demux():
        if packet.is_corrupt:
            raise CorruptFileError
        # A trimmed video keeps packets outside its edit list, marked as discarded.
        if packet.stream_index != stream.index or packet.pts is None or packet.is_discard:
            continue
        frame_count += 1
        end_pts = packet.pts + (packet.duration or 0)
        duration = max(duration, float((end_pts - start_pts) * packet.time_base))
        if duration > MAX_VIDEO_SECONDS + VIDEO_TOLERANCE_SECONDS:
            raise VideoTooLongError(seconds=MAX_VIDEO_SECONDS)
    # A still image in the same container format, such as AVIF, is a single frame.
    if frame_count < 2:
        raise UnsupportedFileError
    return round(duration, 2)
