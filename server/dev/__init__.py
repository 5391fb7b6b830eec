"""Development tooling: the dev server, its fakes and sample content. Not part of a release."""
