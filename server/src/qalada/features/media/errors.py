from qalada.core.errors import BodyTooLargeError, ConflictError, InvalidInputError
from qalada.core.language import Message


class UnsupportedFileError(InvalidInputError):
    code = "unsupported_file"
    message = Message(
        ru="Формат файла не поддерживается. Нужно фото JPEG, PNG, HEIC или видео MP4, MOV, WebM.",
        kk="Файл пішіміне қолдау жоқ. JPEG, PNG, HEIC фотосы не MP4, MOV, WebM бейнесі қажет.",
    )


class UnsupportedImageError(UnsupportedFileError):
    message = Message(
        ru="Формат файла не поддерживается. Подойдут JPEG, PNG и HEIC.",
        kk="Файл пішіміне қолдау жоқ. JPEG, PNG және HEIC жарайды.",
    )


class CorruptFileError(InvalidInputError):
    code = "corrupt_file"
    message = Message(
        ru="Файл повреждён, его не удалось открыть. Выберите другой.",
        kk="Файл бүлінген, оны ашу мүмкін болмады. Басқасын таңдаңыз.",
    )


class PhotoTooLargeError(BodyTooLargeError):
    message = Message(
        ru="Фото слишком большое. Максимум — {megabytes} МБ.",
        kk="Фото тым үлкен. Ең көбі — {megabytes} МБ.",
    )


class PhotoResolutionError(InvalidInputError):
    code = "resolution_too_high"
    message = Message(
        ru="Слишком высокое разрешение фото. Максимум — {megapixels} мегапикселей.",
        kk="Фотоның ажыратымдылығы тым жоғары. Ең көбі — {megapixels} мегапиксель.",
    )


class VideoResolutionError(InvalidInputError):
    code = "resolution_too_high"
    message = Message(
        ru="Слишком высокое разрешение видео. Максимум — 4K.",
        kk="Бейненің ажыратымдылығы тым жоғары. Ең көбі — 4K.",
    )


class VideoTooLongError(InvalidInputError):
    code = "video_too_long"
    message = Message(
        ru="Видео слишком длинное. Максимум — {seconds} секунд.",
        kk="Бейне тым ұзақ. Ең көбі — {seconds} секунд.",
    )


class VideoNotConvertedError(ConflictError):
    code = "video_not_converted"
    message = Message(
        ru="Видео можно опубликовать только после успешной обработки.",
        kk="Бейнені тек сәтті өңделгеннен кейін жариялауға болады.",
    )
