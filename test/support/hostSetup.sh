#!/bin/bash
# Process 1 of a throwaway host. $1 is an empty folder for its private layers.
set -e
[ $$ = 1 ]

mount -t tmpfs -o mode=700 layers "$1"
for folder in /etc /usr/local /var; do
  mkdir -p -m 755 "$1$folder/upper" "$1$folder/work"
  mount -t overlay overlay "$folder" \
    -o "lowerdir=$folder,upperdir=$1$folder/upper,workdir=$1$folder/work"
done
mount -t tmpfs -o mode=755 home /home
mount -t tmpfs -o mode=755 run /run
mount -t devpts -o newinstance,gid=5,mode=620 devpts /dev/pts
mkdir -m 755 /run/sshd
hostname test-host
ip link set lo up

# Whatever the machine has set up for itself stays out of the tests.
rm -rf /etc/shellnod /var/lib/shellnod /etc/cron.d/shellnod \
  /etc/profile.d/* /etc/update-motd.d/*
printf '127.0.0.1 localhost test-host\n::1 localhost\n' >/etc/hosts
sed -i -E '/^(root|sshd|nobody|nogroup|shadow|tty):/!d' \
  /etc/passwd /etc/shadow /etc/group /etc/gshadow
mkdir -m 700 /home/root
sed -i 's|^root:.*|root:x:0:0:root:/home/root:/bin/bash|' /etc/passwd

echo ready
# The test process holds the other end of stdin, so the host ends with it.
# Meanwhile bash reaps orphans, as process 1 must.
cat
exit
