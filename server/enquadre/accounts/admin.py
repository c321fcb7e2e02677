from django.contrib import admin

operator_site = admin.AdminSite()
