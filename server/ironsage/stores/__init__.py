"""Receipt verification with the App Store and Google Play."""
