"""Development entry points and stand-ins. The `salejot` package never imports them."""
