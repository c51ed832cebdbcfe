"""HTTP blueprints and the Socket.IO connection handler."""
