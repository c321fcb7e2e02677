MESSAGE_CHANNEL = "dev.whatsapp.channel.ChatPageChannel"
WHATSAPP_APP_SECRET = "development-only"
