# Edits /etc/nginx/nginx.conf, since a site cannot set these: sed -i -f nginx-connections.sed /etc/nginx/nginx.conf
# A listener takes two connections, and Debian allows a worker 768.
s/worker_connections .*/worker_connections 65536;/
/^worker_rlimit_nofile /d
/^events/i worker_rlimit_nofile 131072;
