"""The operations of the Transform sheet and the type menus."""
