"""Converts a video to upright 8-bit H.264 and AAC in MP4.

Only decoded frames reach the output, so it holds none of the source's metadata.
"""

import struct
from collections.abc import Iterator
from contextlib import suppress
from dataclasses import dataclass
from fractions import Fraction
from heapq import merge
from itertools import chain
from pathlib import Path
from typing import Any, TypeVar

import av
from av.container import InputContainer, OutputContainer
from av.filter import Graph
from av.video.frame import PictureType
from av.video.reformatter import ColorTrc

from qalada.features.media.photos import encode_jpeg
from qalada.features.media.rules import (
    MAX_VIDEO_SECONDS,
    THUMB_BOUNDS,
    VIDEO_TOLERANCE_SECONDS,
    fit_video_size,
)
from qalada.features.media.video_probe import open_video

FRAME_RATE = 30
AUDIO_SAMPLE_RATE = 48_000
ENCODER_OPTIONS = {"preset": "veryfast", "crf": "23", "maxrate": "4M", "bufsize": "8M"}
HDR_TRANSFERS = (ColorTrc.ARIB_STD_B67, ColorTrc.SMPTE2084)
# About four times slower than plain scaling, so it applies to HDR sources only.
TONE_MAPPING = ":out_transfer=bt709:out_primaries=bt709:intent=perceptual"
FRAME_ATTRIBUTES = ("width", "height", "color_range", "colorspace", "color_trc", "color_primaries")

Frame = TypeVar("Frame", av.VideoFrame, av.AudioFrame)


class VideoConversionError(Exception):
    """The content of the source, not the server, made the conversion fail."""


@dataclass(frozen=True)
class VideoSize:
    width: int
    height: int


def convert_video(source_path: Path, video_path: Path, thumb_path: Path) -> VideoSize:
    try:
        with (
            open_video(source_path) as video_source,
            open_video(source_path) as audio_source,
            av.open(video_path, "w", "mp4", container_options={"movflags": "faststart"}) as output,
        ):
            transcode_streams(video_source, audio_source, output)
        with open_video(video_path) as converted:
            poster = next(converted.decode(video=0)).to_image()
    except av.FFmpegError as error:
        if isinstance(error, OSError):
            raise
        raise VideoConversionError(str(error)) from error
    thumb_path.write_bytes(encode_jpeg(poster, THUMB_BOUNDS).getvalue())
    return VideoSize(*poster.size)


def transcode_streams(
    video_source: InputContainer, audio_source: InputContainer, output: OutputContainer
) -> None:
    """Encode each stream from its own handle of the source, and interleave them by time."""
    encoders: list[Iterator[av.Packet[Any]]] = [
        encode_video(video_source, output.add_stream("libx264", FRAME_RATE, ENCODER_OPTIONS))
    ]
    # An iPhone adds a spatial audio track that has no decoder.
    if audio_streams := [stream for stream in audio_source.streams.audio if stream.cctx]:
        audio = output.add_stream("aac", AUDIO_SAMPLE_RATE)
        encoders.append(encode_audio(audio_source, audio_streams[0], audio))
    for packet in merge(*encoders, key=lambda packet: (packet.dts or 0) * packet.time_base):
        output.mux(packet)


def encode_video(source: InputContainer, output: av.VideoStream) -> Iterator[av.Packet[Any]]:
    stream = source.streams.video[0]
    stream.cctx.thread_type = "AUTO"
    frames = filter_frames(read_frames(source, source.decode(stream)), stream)
    first_frame = next(frames, None)
    if first_frame is None:
        raise VideoConversionError("the video stream has no decodable frame")
    for attribute in FRAME_ATTRIBUTES:
        setattr(output.cctx, attribute, getattr(first_frame, attribute))
    for frame in chain([first_frame], frames):
        # The encoder would otherwise copy the source's keyframe pattern.
        frame.pict_type = PictureType.NONE
        yield from output.encode(frame)
    yield from output.encode(None)


def encode_audio(
    source: InputContainer, stream: av.AudioStream, output: av.AudioStream
) -> Iterator[av.Packet[Any]]:
    for frame in read_frames(source, source.decode(stream)):
        yield from output.encode(frame)
    yield from output.encode(None)


def read_frames(source: InputContainer, frames: Iterator[Frame]) -> Iterator[Frame]:
    """Shift `frames` so that the file starts at zero, and stop at the duration limit."""
    start_seconds = Fraction(source.start_time or 0, av.time_base)
    for frame in frames:
        frame.pts = (frame.pts or 0) - round(float(start_seconds / frame.time_base))
        if frame.pts * frame.time_base > MAX_VIDEO_SECONDS + VIDEO_TOLERANCE_SECONDS:
            return
        yield frame


def filter_frames(
    frames: Iterator[av.VideoFrame], stream: av.VideoStream
) -> Iterator[av.VideoFrame]:
    first_frame = next(frames, None)
    if first_frame is None:
        return
    graph = build_filter_graph(first_frame, stream)
    for frame in chain([first_frame], frames, [None]):
        graph.vpush(frame)
        with suppress(av.BlockingIOError, av.EOFError):
            while True:
                yield graph.vpull()


def build_filter_graph(frame: av.VideoFrame, stream: av.VideoStream) -> Graph:
    display_width = round(frame.width * float(stream.sample_aspect_ratio or 1))
    width, height = fit_video_size(max(1, display_width), frame.height)
    scale = f"w={width}:h={height}:out_range=tv:out_color_matrix=bt709"
    filters = [
        ("fps", str(FRAME_RATE)),
        ("scale", scale + TONE_MAPPING if frame.color_trc in HDR_TRANSFERS else scale),
        ("format", "yuv420p"),
        *list_orientation_filters(frame),
        ("setsar", "1"),
        # Drops the display matrix and the HDR metadata, which no longer apply.
        ("sidedata", "mode=delete"),
        ("buffersink", None),
    ]
    graph = Graph()
    buffer = graph.add_buffer(template=frame, time_base=frame.time_base)
    graph.link_nodes(buffer, *(graph.add(name, arguments) for name, arguments in filters))
    graph.configure()
    return graph


def list_orientation_filters(frame: av.VideoFrame) -> list[tuple[str, str | None]]:
    """Follow the display matrix; `frame.rotation` reads a mirrored video as an upside-down one."""
    matrix = frame.side_data.get("DISPLAYMATRIX")
    if matrix is None:
        return []
    # The weights of the stored x and y in the displayed x and y.
    x_from_x, y_from_x, _, x_from_y, y_from_y, *_ = struct.unpack("9i", bytes(matrix))
    filters: list[tuple[str, str | None]] = []
    x_weight, y_weight = x_from_x, y_from_y
    if abs(y_from_x) > abs(x_from_x):
        # This direction only swaps the axes.
        filters.append(("transpose", "cclock_flip"))
        x_weight, y_weight = x_from_y, y_from_x
    if x_weight < 0:
        filters.append(("hflip", None))
    if y_weight < 0:
        filters.append(("vflip", None))
    return filters
