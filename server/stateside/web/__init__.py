"""Sessions, translations, templates and styles shared by the portal and the editor."""
